import type { CardFields, ExpertProfile } from '@deckle/shared';
import { createCard } from '../../apps/api/src/services/cards/cardCreation';
import type { ServiceContext } from '../../apps/api/src/services/context';
import { requestExchange } from '../../apps/api/src/services/experts/exchangeRequests';
import { updateExpertProfile } from '../../apps/api/src/services/experts/expertProfiles';
import { createMemo } from '../../apps/api/src/services/memos';
import { updateProfile } from '../../apps/api/src/services/profiles/profileCards';
import type { SeededMembers } from './accounts';

interface SeedProfile {
  member: keyof SeededMembers;
  fields: CardFields;
  expertise: Omit<ExpertProfile, 'visible'>;
}

const PROFILES: SeedProfile[] = [
  {
    member: 'maya',
    fields: {
      fullName: 'Maya Okafor',
      company: 'Harbourline',
      department: 'Commercial',
      title: 'Head of Partnerships',
      email: 'maya@harbourline.example',
      phone: '+44 20 7946 0321',
      mobile: '+44 7700 900187',
      website: 'https://harbourline.example',
      address: '14 Wharf Road\nLondon N1 7GR',
    },
    expertise: {
      fields: ['Logistics', 'Sales'],
      skills: ['Negotiation', 'Market entry'],
      bio: 'I build carrier and port partnerships across Europe and West Africa.',
    },
  },
  {
    member: 'ben',
    fields: {
      fullName: 'Ben Lindqvist',
      company: 'Harbourline',
      title: 'Customs Specialist',
      email: 'ben@harbourline.example',
      phone: '+44 20 7946 0348',
    },
    expertise: {
      fields: ['Logistics', 'Trade law'],
      skills: ['Customs', 'Incoterms', 'Tariff codes'],
      bio: 'Twelve years of getting freight through UK and EU customs. Ask me before you ship.',
    },
  },
  {
    member: 'yuki',
    fields: {
      fullName: '青木 由紀',
      nameReading: 'あおき ゆき',
      company: '株式会社青葉計測',
      department: '研究開発部',
      title: '主任研究員',
      email: 'yuki@aoba.example',
      phone: '022-555-0142',
      address: '〒980-0811 宮城県仙台市青葉区一番町9-9-9',
    },
    expertise: {
      fields: ['計測工学', '製造'],
      skills: ['センサー設計', '信号処理', 'Python'],
      bio: '振動センサーによる設備の異常検知が専門です。共同研究のご相談を歓迎します。',
    },
  },
  {
    member: 'kenji',
    fields: {
      fullName: '森 健二',
      nameReading: 'もり けんじ',
      company: '株式会社青葉計測',
      title: '海外営業課長',
      email: 'kenji@aoba.example',
      mobile: '090-5550-0163',
    },
    expertise: {
      fields: ['製造', 'Sales'],
      skills: ['Market entry', '代理店開拓'],
      bio: '計測機器の海外展開を担当しています。',
    },
  },
];

export async function seedProfiles(context: ServiceContext, members: SeededMembers): Promise<void> {
  for (const { member, fields, expertise } of PROFILES) {
    await updateProfile(context, members[member], { fields, allowLinking: true });
    await updateExpertProfile(context, members[member], { ...expertise, visible: true });
  }
  // Linking replaces the outdated titles, which gives these cards a history.
  const card = await createCard(context, members.maya, {
    fields: { fullName: '青木 由紀', title: '研究員', email: 'yuki@aoba.example' },
  });
  await createMemo(context, members.maya, { cardId: card.id, text: 'Sensors for the cold-chain pilot.' });
  await createCard(context, members.yuki, {
    fields: { fullName: 'Maya Okafor', title: 'Account Manager', email: 'maya@harbourline.example' },
  });
  await requestExchange(
    context,
    { requesterId: members.kenji, expertId: members.maya },
    'We plan to sell in the UK next year and are looking for a logistics partner.',
  );
}
