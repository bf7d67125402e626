import {AppText, Card, Section} from '../../../shared/components';

interface NoteSectionProps {
  title: string;
  note: string | null;
}

export function NoteSection({title, note}: NoteSectionProps) {
  return note ? (
    <Section title={title}>
      <Card>
        <AppText selectable>{note}</AppText>
      </Card>
    </Section>
  ) : null;
}
