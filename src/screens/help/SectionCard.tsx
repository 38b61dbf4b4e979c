import { Card } from '../../components/layout/Card';
import { NumberedSteps } from '../../components/lists/NumberedSteps';
import { AppText } from '../../components/text/AppText';
import type { HelpSection } from '../../domain/helpArticle';
import { SPACING } from '../../theme/tokens';
import { PLATFORM_GUIDE } from '../shortcuts/platformGuides';

export function SectionCard({ section }: { section: HelpSection }) {
  const guide = section.guideTopic && PLATFORM_GUIDE.topics[section.guideTopic];
  const steps = guide?.steps ?? section.steps;
  const paragraphs = guide ? [guide.note] : section.paragraphs;
  return (
    <Card style={{ padding: SPACING.screen }}>
      <AppText role="heading" variant="section">
        {section.heading}
      </AppText>
      {steps && <NumberedSteps steps={steps} />}
      {paragraphs?.map((paragraph) => (
        <AppText key={paragraph} color="secondaryText">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
