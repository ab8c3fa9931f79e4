import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { translateMessage } from '@/lib/i18n';

const sections = [
  { topic: 'stored', icon: 'server-outline' },
  { topic: 'sources', icon: 'people-outline' },
  { topic: 'sharing', icon: 'eye-off-outline' },
  { topic: 'deletion', icon: 'trash-outline' },
] as const;

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <Header title={translateMessage('privacy.title')} />
      <ScreenBody isNarrow>
        <ScrollContent gap="sm">
          {sections.map(({ topic, icon }) => (
            <Card key={topic} isPadded>
              <Row>
                <Icon name={icon} color="accentText" />
                <Fill>
                  <Text role="heading" variant="cardTitle">
                    {translateMessage(`privacy.headings.${topic}`)}
                  </Text>
                </Fill>
              </Row>
              <Text color="textSecondary">{translateMessage(`privacy.paragraphs.${topic}`)}</Text>
            </Card>
          ))}
        </ScrollContent>
      </ScreenBody>
    </Screen>
  );
}
