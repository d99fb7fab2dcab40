import {bilingual} from './bilingual';

export const editorForm = bilingual({
"en": {
"required": "Required",
    "name": "Name",
    "title": "Title",
    "text": "Text",
    "description": "Description",
    "save": "Save",
    "saveDraft": "Save draft",
    "publish": "Publish",
    "saved": "Saved",
    "savedDraft": "Saved as a draft",
    "savedPublished": "Saved and published",
    "missing": "Deleted",
    "chosenDraft": "A draft: visitors cannot see it",
    "chooseSpots": "Choose spots",
    "moveUp": "Move {{name}} up",
    "moveDown": "Move {{name}} down",
    "complaints": {
"number": "Enter a number",
      "wholeNumber": "Enter a whole number",
      "date": "Give a full date",
      "time": "Give hours and minutes",
      "hours": "Write hours like 9:00-17:00",
      "breaks": "Write dates like 12/29-1/3, 8/15",
      "neverOpen": "Give hours for at least one day, or turn the schedule off",
      "pin": "Give a PIN of 6 to 12 digits",
      "pdf": "Choose a PDF"
    },
    "snags": {
"fields": "Not saved yet. Check: {{fields}}",
      "uploads": "An upload is not finished. Wait for it, try it again or remove it.",
      "newer": "Not saved: someone else saved this after you opened it. What you typed is still here.",
      "newerWay": "Combine with their changes",
      "merged": "Their changes and yours are both in the form. Check it, then save.",
      "clashed": "Their changes are in the form. You both changed these, and saving keeps yours: {{fields}}",
      "deleted": "Not saved: someone else has deleted this. What you typed is still here.",
      "deletedWay": "Keep it as a new item"
    },
    "leave": {
"title": "Leave without saving?",
      "message": "Your changes will be lost.",
      "discard": "Discard changes",
      "stay": "Keep editing"
    },
    "english": {
"title": "English",
      "hint": "Optional. Where it is blank, readers of English see the text above.",
      "add": "Add English text",
      "label": "{{label}} (English)"
    },
    "pictures": {
"one": "Picture",
      "several": "Pictures",
      "addOne": "Add a picture",
      "addSeveral": "Add pictures",
      "replace": "Replace the picture",
      "numbered": "Picture {{number}}",
      "first": "Shown in lists",
      "hint": "JPEG, PNG or WebP, up to 25 MB each.",
      "tooMany": "There is room for only {{most}} more. Choose fewer."
    },
    "period": {
"first": "First day",
      "last": "Last day",
      "hint": "Both days count in full, on the town’s clock ({{zone}})."
    },
    "link": {
"type": "Link",
      "target": "Opens",
      "address": "Web address",
      "types": {
"none": "None",
        "spot": "Spot",
        "course": "Course",
        "coupon": "Coupon",
        "rally": "Stamp rally",
        "notice": "Notice",
        "pamphlet": "Pamphlet",
        "url": "Web page"
      }
    },
    "pin": {
"label": "Staff PIN",
      "hint": "6 to 12 digits. Staff type it on the visitor’s phone to confirm a redemption.",
      "keepHint": "Leave it blank to keep the current PIN.",
      "unchanged": "Unchanged",
      "propose": "Propose a new PIN",
      "oldOne": "Phones that are offline still have the old PIN until they next connect. Have staff keep both for now.",
      "noteTitle": "Note down the staff PIN",
      "note": "It cannot be shown again after saving.",
      "noted": "I have noted it"
    },
    "rally": {
"prize": "Prize",
      "spots": "Stamp spots",
      "unstampable": "Needs a position or a beacon first",
      "required": "Stamps needed for the prize",
      "requiredHint": "From 1 to the number of spots."
    },
    "coupon": {
"discount": "Discount",
      "discountHint": "For example, 10% off.",
      "shop": "Shop",
      "once": "Once per person"
    },
    "notice": {
"date": "Date",
      "dateHint": "It moves to the archive 180 days later."
    },
    "pamphlet": {
"pdf": "PDF",
      "pdfHint": "Up to 100 MB. A smaller file opens sooner on a phone.",
      "choose": "Choose a PDF",
      "replace": "Replace the PDF",
      "attached": "PDF attached, {{size}}",
      "cover": "Cover"
    },
    "access": {
"title": "Access information",
      "body": "How to get here",
      "hint": "Start a line with ## for a heading, or with - for a list. Write **bold** between double stars.",
      "example": "## By train\n- 50 minutes from …\n\n## By car\n\n## By bus"
    },
    "push": {
"title": "Send a push",
      "late": "An open app gets the message within a minute. A closed app gets it late, often only when it is next opened. Do not rely on this in an emergency.",
      "publishFirst": "A draft: publish it first",
      "audience": "Who gets it",
      "everyone": "Everyone",
      "topic": "Topic",
      "topicHint": "With a topic, only people who follow it.",
      "area": "Area",
      "areaHint": "With an area, only residents who chose it in Settings.",
      "fenced": "Only people near a place",
      "fencedHint": "It reaches phones with location on that come within the circle in the next 24 hours.",
      "radius": "Radius (m)",
      "within": "Within {{meters}} m of {{place}}",
      "send": "Send",
      "confirmTitle": "Send this push?",
      "confirm": "It cannot be changed or taken back.",
      "sendNow": "Send now",
      "sent": "Sent",
      "sentBeforeTitle": "It had already been sent",
      "sentBefore": "Your earlier try went through, as below. Your later changes were not sent."
    }
  },
  "ja": {
"required": "必須",
    "name": "名称",
    "title": "タイトル",
    "text": "本文",
    "description": "説明",
    "save": "保存",
    "saveDraft": "下書き保存",
    "publish": "公開する",
    "saved": "保存しました",
    "savedDraft": "下書きとして保存しました",
    "savedPublished": "保存して公開しました",
    "missing": "削除済み",
    "chosenDraft": "下書きのため、利用者には表示されません",
    "chooseSpots": "スポットを選ぶ",
    "moveUp": "{{name}}を上へ",
    "moveDown": "{{name}}を下へ",
    "complaints": {
"number": "数値を入力してください",
      "wholeNumber": "整数を入力してください",
      "date": "日付を入力してください",
      "time": "時と分を入力してください",
      "hours": "9:00-17:00 のように入力してください",
      "breaks": "12/29-1/3, 8/15 のように入力してください",
      "neverOpen": "1日以上の時間を入力するか、週間予定をオフにしてください",
      "pin": "6〜12 桁の PIN を入力してください",
      "pdf": "PDF を選んでください"
    },
    "snags": {
"fields": "まだ保存されていません。確認してください：{{fields}}",
      "uploads": "アップロードが終わっていません。完了を待つか、再試行するか、外してください。",
      "newer": "開いた後に別の編集者が保存したため、保存していません。入力した内容は残っています。",
      "newerWay": "相手の変更と合わせる",
      "merged": "両方の変更をフォームに反映しました。確認して保存してください。",
      "clashed": "相手の変更を反映しました。次の項目は両方が変更しており、保存するとあなたの内容になります：{{fields}}",
      "deleted": "別の編集者が削除したため、保存していません。入力した内容は残っています。",
      "deletedWay": "新しい項目として続ける"
    },
    "leave": {
"title": "保存せずに戻りますか？",
      "message": "変更した内容は失われます。",
      "discard": "変更を破棄",
      "stay": "編集を続ける"
    },
    "english": {
"title": "英語",
      "hint": "任意です。空欄の項目は、英語表示でも上の内容がそのまま出ます。",
      "add": "英語を入力する",
      "label": "{{label}}（英語）"
    },
    "pictures": {
"one": "写真",
      "several": "写真",
      "addOne": "写真を追加",
      "addSeveral": "写真を追加",
      "replace": "写真を差し替える",
      "numbered": "写真 {{number}}",
      "first": "一覧に表示",
      "hint": "JPEG・PNG・WebP、1枚 25 MB まで。",
      "tooMany": "あと{{most}}枚までです。枚数を減らして選んでください。"
    },
    "period": {
"first": "開始日",
      "last": "終了日",
      "hint": "開始日と終了日を含みます（まちの時刻：{{zone}}）。"
    },
    "link": {
"type": "リンク",
      "target": "リンク先",
      "address": "URL",
      "types": {
"none": "なし",
        "spot": "スポット",
        "course": "コース",
        "coupon": "クーポン",
        "rally": "スタンプラリー",
        "notice": "お知らせ",
        "pamphlet": "パンフレット",
        "url": "ウェブページ"
      }
    },
    "pin": {
"label": "スタッフ PIN",
      "hint": "6〜12 桁の数字です。引き換えのとき、スタッフが利用者の端末に入力します。",
      "keepHint": "空欄のままなら、今の PIN を使い続けます。",
      "unchanged": "変更しない",
      "propose": "新しい PIN を作る",
      "oldOne": "オフラインの端末では、次に接続するまで古い PIN のままです。しばらくは両方をスタッフに伝えてください。",
      "noteTitle": "スタッフ PIN を控えてください",
      "note": "保存した後は、二度と表示できません。",
      "noted": "控えたので保存する"
    },
    "rally": {
"prize": "景品",
      "spots": "スタンプの場所",
      "unstampable": "先に位置かビーコンの登録が必要です",
      "required": "景品に必要なスタンプ数",
      "requiredHint": "1 からスポット数までです。"
    },
    "coupon": {
"discount": "割引内容",
      "discountHint": "例：10%引き",
      "shop": "お店",
      "once": "1人1回まで"
    },
    "notice": {
"date": "日付",
      "dateHint": "180日たつと過去のお知らせに移ります。"
    },
    "pamphlet": {
"pdf": "PDF",
      "pdfHint": "100 MB まで。小さいほどスマートフォンで早く開きます。",
      "choose": "PDF を選ぶ",
      "replace": "PDF を差し替える",
      "attached": "PDF を添付済み（{{size}}）",
      "cover": "表紙"
    },
    "access": {
"title": "アクセス情報",
      "body": "まちへの行き方",
      "hint": "行の先頭に ## で見出し、- で箇条書きになります。**太字** は ** で囲みます。",
      "example": "## 電車\n- ○○駅から50分\n\n## 車\n\n## バス"
    },
    "push": {
"title": "プッシュ通知を送る",
      "late": "アプリを開いている人には1分以内に届きます。閉じている人には遅れ、次に開いたときになることもあります。緊急の連絡には使わないでください。",
      "publishFirst": "下書きです。先に公開してください",
      "audience": "送る相手",
      "everyone": "全員",
      "topic": "トピック",
      "topicHint": "選ぶと、そのトピックを受け取る設定の人だけに届きます。",
      "area": "地区",
      "areaHint": "選ぶと、設定でその地区を選んだ住民だけに届きます。",
      "fenced": "ある場所の近くにいる人だけ",
      "fencedHint": "位置情報がオンで、24時間以内に範囲に入った端末に届きます。",
      "radius": "半径（m）",
      "within": "{{place}} から {{meters}} m 以内",
      "send": "送信",
      "confirmTitle": "この内容で送信しますか？",
      "confirm": "送信後は、変更も取り消しもできません。",
      "sendNow": "送信する",
      "sent": "送信しました",
      "sentBeforeTitle": "すでに送信されていました",
      "sentBefore": "先ほどの操作で、次の内容が送信されています。その後の変更は送信していません。"
    }
  }
});
