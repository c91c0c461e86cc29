import { Card, Grid, ListGroup, Screen, Stack, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useHasColumns } from '../../../components/useHasColumns';
import { ContactRow } from '../components/ContactRow';
import { Introduction } from '../components/Introduction';
import type { LegalText } from './legal.messages';

type LegalDocumentProps = { text: LegalText; artwork: ReactNode; extraRow?: ReactNode };

export function LegalDocument({ text, artwork, extraRow }: LegalDocumentProps): ReactElement {
  const hasColumns = useHasColumns();
  return (
    <Screen width="page" header={<ScreenHeader title={text.title} />}>
      <Introduction artwork={artwork} headline={text.headline} summary={text.summary} />
      <Grid columnCount={hasColumns ? 2 : 1}>
        {text.sections.map((section) => (
          <Card key={section.title} style={styles.section}>
            <Stack gap="x1">
              <Text variant="heading" role="heading" color="cyan">
                {section.title}
              </Text>
              <Text color="reading">{section.text}</Text>
            </Stack>
          </Card>
        ))}
        <ListGroup>
          <ContactRow />
          {extraRow}
        </ListGroup>
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
});
