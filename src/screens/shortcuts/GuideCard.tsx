import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { NumberedSteps } from '../../components/lists/NumberedSteps';
import { AppText } from '../../components/text/AppText';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { HelpLink } from '../shared/HelpLink';
import { GUIDE_TOPICS, PLATFORM_GUIDE, type GuideTopic } from './platformGuides';

export function GuideCard() {
  const [selectedTopic, setSelectedTopic] = useState<GuideTopic>('Voice');
  const { steps, note } = PLATFORM_GUIDE.topics[selectedTopic];
  return (
    <Card>
      <CardHeader icon="list" title="How to add">
        <HelpLink
          label="Help"
          articleId={selectedTopic === 'Car' ? 'car-display' : 'voice-and-widgets'}
        />
      </CardHeader>
      <View
        role="radiogroup"
        aria-label="How to add"
        style={[layoutStyles.wrappingRow, styles.chips]}
      >
        {GUIDE_TOPICS.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            label={topic}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </View>
      <NumberedSteps steps={steps} />
      <AppText variant="caption" color="secondaryText">
        {note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginVertical: -SPACING.tiny },
});
