import {bilingual} from './bilingual';

export const editor = bilingual({
  en: {
    title: 'Edit the guide',
    email: 'Email',
    password: 'Password',
    choose: 'Choose',
    done: 'Done',
    understood: 'OK',
    comma: ', ',
    draft: 'Draft',
    published: 'Published',
    delete: 'Delete',
    unpublish: 'Unpublish',
    deleted: 'Deleted',
    deleteNamed: 'Delete {{name}}',
    removeNamed: 'Remove {{name}}',
    notLoaded: 'This could not be loaded',
    unreachable:
      'The server did not answer. Check the connection and try again.',
    serverTrouble:
      'The server answered with error {{status}}. Try again later.',
    tooLarge: 'The file is larger than {{megabytes}} MB.',
    wrongType: {
      picture: 'This file is not a picture.',
      pdf: 'This file is not a PDF.',
    },
    roles: {
      editor: 'Editor',
      admin: 'Admin',
    },
    signIn: {
      title: 'Editor sign-in',
      heading: 'For the town’s editors',
      intro:
        'Visitors need no account. Sign in to change what the guide shows.',
      submit: 'Sign in',
      forgotten: 'Forgot your password? Ask your town’s admin.',
      expired:
        'Your session has ended. Sign in again; what you typed is still there.',
      forbidden: 'Only an admin can do that. Sign in as one to go on.',
      repeat: 'That was not done, because you had to sign in. Try again.',
    },
    menu: {
      content: 'What visitors see',
      admin: 'For admins',
      signOut: 'Sign out',
    },
    kinds: {
      spots: 'Spots',
      courses: 'Courses',
      rallies: 'Stamp rallies',
      coupons: 'Coupons',
      pamphlets: 'Pamphlets',
      notices: 'Notices',
    },
    new: {
      spots: 'New spot',
      courses: 'New course',
      rallies: 'New rally',
      coupons: 'New coupon',
      pamphlets: 'New pamphlet',
      notices: 'New notice',
    },
    edit: {
      spots: 'Edit spot',
      courses: 'Edit course',
      rallies: 'Edit rally',
      coupons: 'Edit coupon',
      pamphlets: 'Edit pamphlet',
      notices: 'Edit notice',
    },
    list: {
      search: 'Search',
      show: 'Show',
      all: 'All',
      published: 'Published',
      drafts: 'Drafts',
      count_one: '{{count}} item',
      count_other: '{{count}} items',
      redeemed_zero: 'Not redeemed yet',
      redeemed_one: 'Redeemed once',
      redeemed_other: 'Redeemed {{count}} times',
      course_one: '{{km}} km · {{count}} stop',
      course_other: '{{km}} km · {{count}} stops',
      import: 'Import',
      noMatch: 'Nothing matches',
      empty: 'Nothing here yet',
      hints: {
        spots:
          'Add a sight, a shop or an event, or import the town’s spreadsheet.',
        courses: 'Load a route file, or draw a course on the map.',
        rallies: 'A rally gives a prize for stamps collected at spots.',
        coupons: 'A coupon offers a discount at one of the spots.',
        pamphlets: 'Upload a PDF for visitors to read on their phones.',
        notices: 'The newest notice also appears on Home.',
      },
    },
    removal: {
      deleteTitle: 'Delete “{{name}}”?',
      unpublishTitle: 'Unpublish “{{name}}”?',
      final: 'This cannot be undone.',
      deleteUsed:
        'It is taken out of these courses and rallies, and its coupons become drafts. This cannot be undone.',
      unpublishUsed:
        'These use the spot, and visitors will no longer see it in them.',
      neededTitle: '“{{name}}” is still needed',
      needed:
        'Without it, visitors could not collect enough stamps. Add another spot to the rally, or lower its required stamps, first.',
    },
  },
  ja: {
    title: 'ガイドの編集',
    email: 'メールアドレス',
    password: 'パスワード',
    choose: '選択',
    done: '完了',
    understood: 'OK',
    comma: '、',
    draft: '下書き',
    published: '公開中',
    delete: '削除',
    unpublish: '非公開にする',
    deleted: '削除しました',
    deleteNamed: '{{name}}を削除',
    removeNamed: '{{name}}を外す',
    notLoaded: '読み込めませんでした',
    unreachable:
      'サーバーから応答がありません。通信状況を確かめて、もう一度お試しください。',
    serverTrouble:
      'サーバーがエラー {{status}} を返しました。しばらくしてからお試しください。',
    tooLarge: 'ファイルが {{megabytes}} MB を超えています。',
    wrongType: {
      picture: '画像ファイルではありません。',
      pdf: 'PDF ファイルではありません。',
    },
    roles: {
      editor: '編集者',
      admin: '管理者',
    },
    signIn: {
      title: '編集者ログイン',
      heading: 'まちの編集者の方へ',
      intro:
        'ガイドを見るだけならアカウントは不要です。掲載内容を編集するにはログインしてください。',
      submit: 'ログイン',
      forgotten: 'パスワードを忘れたときは、管理者にご相談ください。',
      expired:
        'ログインの期限が切れました。もう一度ログインしてください。入力した内容は残っています。',
      forbidden:
        'この操作は管理者だけができます。続けるには管理者でログインしてください。',
      repeat:
        'ログインが必要だったため、完了していません。もう一度お試しください。',
    },
    menu: {
      content: '掲載内容',
      admin: '管理者向け',
      signOut: 'ログアウト',
    },
    kinds: {
      spots: 'スポット',
      courses: 'コース',
      rallies: 'スタンプラリー',
      coupons: 'クーポン',
      pamphlets: 'パンフレット',
      notices: 'お知らせ',
    },
    new: {
      spots: '新規スポット',
      courses: '新規コース',
      rallies: '新規ラリー',
      coupons: '新規クーポン',
      pamphlets: '新規パンフレット',
      notices: '新規お知らせ',
    },
    edit: {
      spots: 'スポットの編集',
      courses: 'コースの編集',
      rallies: 'ラリーの編集',
      coupons: 'クーポンの編集',
      pamphlets: 'パンフレットの編集',
      notices: 'お知らせの編集',
    },
    list: {
      search: '検索',
      show: '表示',
      all: 'すべて',
      published: '公開中',
      drafts: '下書き',
      count_one: '{{count}}件',
      count_other: '{{count}}件',
      redeemed_zero: '引き換え 0回',
      redeemed_one: '引き換え {{count}}回',
      redeemed_other: '引き換え {{count}}回',
      course_one: '{{km}} km · {{count}}か所',
      course_other: '{{km}} km · {{count}}か所',
      import: '取り込み',
      noMatch: '該当するものはありません',
      empty: 'まだ登録されていません',
      hints: {
        spots:
          '名所やお店、イベントを追加するか、表計算ファイルを取り込んでください。',
        courses: 'ルートのファイルを読み込むか、地図上に線を引いて作ります。',
        rallies: 'スポットでスタンプを集めると景品がもらえる企画を作れます。',
        coupons: 'スポットで使える割引を掲載できます。',
        pamphlets: 'PDF を登録すると、スマートフォンで読めるようになります。',
        notices: '最新のお知らせはホームにも表示されます。',
      },
    },
    removal: {
      deleteTitle: '「{{name}}」を削除しますか？',
      unpublishTitle: '「{{name}}」を非公開にしますか？',
      final: '削除すると元に戻せません。',
      deleteUsed:
        '次のコースやラリーから外れ、クーポンは下書きになります。削除すると元に戻せません。',
      unpublishUsed:
        '次の項目で使われています。そこでもこのスポットは表示されなくなります。',
      neededTitle: '「{{name}}」はラリーに必要です',
      needed:
        'このスポットがないとスタンプが足りなくなります。先にラリーへ別のスポットを加えるか、必要なスタンプ数を減らしてください。',
    },
  },
});
