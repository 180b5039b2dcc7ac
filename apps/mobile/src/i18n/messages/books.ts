import { defineMessages } from '../defineMessages';

export const books = defineMessages({
  en: {
    title: 'Shared Books',
    create: 'New book',
    createSubmit: 'Create',
    name: 'Book name',
    admin: 'Admin',
    memberCount_one: '{{count, number}} member',
    memberCount_other: '{{count, number}} members',
    empty: { title: 'No shared books yet', message: 'Create a book, choose its members, and manage cards together.' },
    needsOrganisation: {
      title: 'Share cards with your team',
      message: 'Shared books belong to an organisation. Join yours with a work e-mail address.',
      action: 'Join your organisation',
    },
    book: {
      viewCards: 'View cards',
      members: 'Members',
      you: '{{name}} (you)',
      addMembers: 'Add members',
      rename: 'Rename book',
      export: 'Export this book',
      missing: { title: 'This book isn’t here', message: 'It was deleted, or you are no longer a member.' },
      remove: {
        label: 'Remove {{name}}',
        title: 'Remove {{name}}?',
        message: 'They lose access at once. The cards that they added stay in the book.',
      },
      leave: {
        label: 'Leave book',
        title: 'Leave {{book}}?',
        message: 'You lose access to its cards, including those that you added.',
        adminMessage: 'You lose access to its cards, and the longest-standing member becomes its admin.',
        confirm: 'Leave',
        done: 'You left {{book}}',
      },
      delete: {
        label: 'Delete book',
        title: 'Delete {{book}}?',
        message:
          'No card is lost. Each returns to the personal book of the member who added it, or to yours if they have left.',
        confirm: 'Delete',
        done: '{{book}} was deleted',
      },
    },
    picker: {
      search: 'Search colleagues',
      add: 'Add',
      addMember: 'Add {{name}}',
      added: 'Member',
      noMatch: 'No colleagues match',
      hint: 'Only members of your organisation can be added. Colleagues appear here once they have joined it.',
    },
    organisation: {
      title: 'Organisation',
      none: 'Not joined',
      name: 'Organisation name',
      domain: 'Everyone with a verified @{{domain}} address can join.',
      join: {
        title: 'Join {{name}}',
        message:
          'Your colleagues at {{domain}} are already on Deckle. They will see your name and address, and none of your personal cards.',
        submit: 'Join',
      },
      found: {
        title: 'Set up your organisation',
        message: 'You are the first from {{domain}}. Name your organisation so that colleagues recognise it.',
        submit: 'Create organisation',
      },
      unverified: {
        title: 'Verify your e-mail address',
        message: 'A verified work address shows which organisation you belong to.',
        action: 'Enter the code',
      },
      needsWorkEmail: {
        title: 'Add your work address',
        message: 'An organisation is everyone with the same work e-mail domain. Free-mail addresses cannot form one.',
        action: 'Add work e-mail',
      },
      leave: {
        label: 'Leave organisation',
        title: 'Leave {{name}}?',
        message: 'You also leave all of its shared books. Your personal cards stay with you.',
        confirm: 'Leave',
      },
    },
  },
  ja: {
    title: '共有名刺帳',
    create: '名刺帳を作成',
    createSubmit: '作成',
    name: '名刺帳の名前',
    admin: '管理者',
    memberCount: 'メンバー{{count, number}}人',
    empty: {
      title: '共有名刺帳はまだありません',
      message: '名刺帳を作成してメンバーを選ぶと、名刺を一緒に管理できます。',
    },
    needsOrganisation: {
      title: 'チームで名刺を共有',
      message: '共有名刺帳は組織ごとに作成します。勤務先のメールアドレスで組織に参加してください。',
      action: '組織に参加する',
    },
    book: {
      viewCards: '名刺を見る',
      members: 'メンバー',
      you: '{{name}}（自分）',
      addMembers: 'メンバーを追加',
      rename: '名前を変更',
      export: 'この名刺帳をエクスポート',
      missing: { title: '名刺帳が見つかりません', message: '削除されたか、メンバーから外れています。' },
      remove: {
        label: '{{name}}さんを外す',
        title: '{{name}}さんをメンバーから外しますか？',
        message: 'すぐに閲覧できなくなります。この方が追加した名刺は名刺帳に残ります。',
      },
      leave: {
        label: '名刺帳から退出',
        title: '「{{book}}」から退出しますか？',
        message: '自分が追加した名刺も含め、閲覧できなくなります。',
        adminMessage: '名刺を閲覧できなくなり、在籍が最も長いメンバーが管理者になります。',
        confirm: '退出',
        done: '「{{book}}」から退出しました',
      },
      delete: {
        label: '名刺帳を削除',
        title: '「{{book}}」を削除しますか？',
        message:
          '名刺は消えず、追加したメンバーの個人名刺帳に戻ります。退出済みのメンバーの名刺は、あなたの個人名刺帳に移ります。',
        confirm: '削除',
        done: '「{{book}}」を削除しました',
      },
    },
    picker: {
      search: '同僚を検索',
      add: '追加',
      addMember: '{{name}}さんを追加',
      added: '参加中',
      noMatch: '一致する同僚がいません',
      hint: '追加できるのは同じ組織のメンバーだけです。同僚が組織に参加すると、ここに表示されます。',
    },
    organisation: {
      title: '組織',
      none: '未参加',
      name: '組織名',
      domain: '@{{domain}} のアドレスを確認済みの方は、どなたでも参加できます。',
      join: {
        title: '「{{name}}」に参加',
        message:
          '{{domain}} の同僚がすでにDeckleを利用しています。表示されるのは氏名とアドレスだけで、個人の名刺は公開されません。',
        submit: '参加する',
      },
      found: {
        title: '組織を登録',
        message: '{{domain}} からは、あなたが最初の利用者です。同僚にわかる組織名を付けてください。',
        submit: '組織を作成',
      },
      unverified: {
        title: 'メールアドレスを確認してください',
        message: '確認済みの勤務先アドレスで、所属する組織を判定します。',
        action: 'コードを入力',
      },
      needsWorkEmail: {
        title: '勤務先のアドレスを追加',
        message: '組織は、勤務先メールのドメインが同じ人の集まりです。フリーメールのアドレスでは作成できません。',
        action: '勤務先メールを追加',
      },
      leave: {
        label: '組織から脱退',
        title: '「{{name}}」から脱退しますか？',
        message: 'すべての共有名刺帳からも退出します。個人の名刺はそのまま残ります。',
        confirm: '脱退',
      },
    },
  },
});
