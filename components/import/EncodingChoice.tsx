import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { translateMessage } from '@/lib/i18n';
import type { EncodingSample } from '@/lib/import/listEncodingSamples';

export function EncodingChoice({
  samples,
  onSelect,
}: {
  samples: EncodingSample[];
  onSelect: (encoding: string) => void;
}): ReactElement {
  return (
    <ScreenBody isNarrow>
      <ScrollContent gap="xs">
        <Text role="heading" variant="cardTitle">
          {translateMessage('import.file.encodingTitle')}
        </Text>
        <Text color="textSecondary">{translateMessage('import.file.encodingMessage')}</Text>
        {samples.map(({ encoding, sample }) => (
          <Card key={encoding}>
            <LinkRow label={sample} onPress={() => onSelect(encoding)} />
          </Card>
        ))}
        <Text variant="caption" color="textSecondary">
          {translateMessage('import.file.encodingFallback')}
        </Text>
      </ScrollContent>
    </ScreenBody>
  );
}
