import { Stack, TextField } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ScreenHeader } from './ScreenHeader';

const MAX_QUERY_LENGTH = 60;

type SearchHeaderProps = {
  title: string;
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (query: string) => void;
};

/** A screen's title above its search field. */
export function SearchHeader({ title, ...fieldProps }: SearchHeaderProps): ReactElement {
  return (
    <Stack gap="x1">
      <ScreenHeader title={title} />
      <TextField {...fieldProps} maxLength={MAX_QUERY_LENGTH} returnKeyType="search" />
    </Stack>
  );
}
