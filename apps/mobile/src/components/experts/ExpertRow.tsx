import type { Expert } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section, Touchable } from '..';
import { MemberSummary } from './MemberSummary';
import { TagList } from './TagList';

const MAX_TAGS_PER_KIND = 4;

export function ExpertRow({ expert }: { expert: Expert }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Section>
      <Touchable onPress={() => navigate('Expert', { expertId: expert.userId })}>
        <MemberSummary member={expert}>
          <TagList
            fields={expert.fields.slice(0, MAX_TAGS_PER_KIND)}
            skills={expert.skills.slice(0, MAX_TAGS_PER_KIND)}
          />
        </MemberSummary>
      </Touchable>
    </Section>
  );
}
