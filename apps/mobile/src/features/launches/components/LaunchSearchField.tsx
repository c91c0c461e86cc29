import { IconButton, Row, Stack, TextField } from '@orbitling/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { launchesMessages as messages } from '../launches.messages';

type LaunchSearchFieldProps = { query: string; onChange: (query: string) => void; onClose: () => void };

export function LaunchSearchField({ query, onChange, onClose }: LaunchSearchFieldProps): ReactElement {
  return (
    <Row gap="x2" align="flex-end">
      <Stack isFlexible>
        <TextField
          autoFocus
          label={messages.searchField}
          value={query}
          maxLength={60}
          returnKeyType="search"
          onChangeText={onChange}
        />
      </Stack>
      <IconButton icon={XIcon} shape="square" label={messages.closeSearch} onPress={onClose} />
    </Row>
  );
}
