import {categories, type Category} from '@town-guide/core/schemas/spot';

const labels: Record<Category, RegExp> = {
  event: /イベント|行事|催し|催事|祭り|まつり|花火|\b(events?|festivals?)\b/g,
  sightseeing:
    /観光|見どころ|見所|見学|体験|宿泊|ホテル|旅館|民宿|温泉|スポーツ|レジャー|自然|景観|景勝|名所|展望|公園|庭園|海岸|海水浴|キャンプ|博物館|美術館|資料館|記念館|科学館|水族館|[動植]物園|道の駅|見る|観る|遊ぶ|泊まる|\b(sights?(eeing)?|attractions?|tourism|museums?|galler(y|ies)|parks?|gardens?|nature|beach(es)?|viewpoints?|hotels?|lodging|accommodations?|inns?|onsen|hot springs?|sports?|leisure|activit(y|ies))\b/g,
  history:
    /歴史|史跡|旧跡|遺跡|古墳|城[跡址]|^城$|神社|寺院|寺社|社寺|仏閣|^お?寺$|文化財|国宝|記念物|名勝|建造物|伝統的|民俗|考古|古文書|書跡|典籍|彫刻|絵画|工芸品$|石碑|記念碑|\b(histor(y|ic|ical)|heritage|shrines?|temples?|ruins?|castles?|monuments?|cultural (property|properties|assets?))\b/g,
  shopping:
    /買い?物|買う|ショッピング|ショップ|土産|みやげ|物産|特産|直売|小売|物販|商店|市場|スーパー|コンビニ|ストア|用品店?|\b(shop(s|ping)?|stores?|souvenirs?|(super)?markets?|retail)\b/g,
  eating:
    /食事|飲食|食べる|グルメ|レストラン|食堂|料理|カフェ|喫茶|居酒屋|[和洋]食|中華|寿司|すし|ラーメン|そば|うどん|焼肉|\b(eat(s|ing)?|food|dining|restaurants?|caf[eé]s?|bars?|pubs?|gourmet)(?![a-z])/g,
  living:
    /暮らし|くらし|生活|公共|行政|役所|役場|庁舎|支所|公民館|図書館|体育館|集会|病院|医療|医院|診療|歯科|薬局|福祉|介護|保健|保育|子育て|学校|幼稚園|こども園|児童|デイサービス|老人ホーム|避難|防災|消防|警察|交番|郵便|銀行|トイレ|便所|駐[車輪]場|\b(living|aed|public (facility|facilities|services?)|hospitals?|clinics?|pharmac(y|ies)|toilets?|restrooms?|librar(y|ies)|schools?|shelters?|parking|post office|banks?)\b/g,
};

/** The last word decides, as it does in 観光土産 and "park toilet"; in a list, the first item does. */
export function categoryOf(label: string): Category | null {
  const items = label
    .slice(0, 200)
    .normalize('NFKC')
    .toLowerCase()
    .split(/[,、;/・\n(>]/);
  for (const item of items) {
    const text = item.trim().replace(/(?<![ -~]) +/g, '');
    const [last] = categories
      .flatMap(category =>
        [...text.matchAll(labels[category])].map(({index}) => ({
          category,
          index,
        })),
      )
      .sort((a, b) => b.index - a.index);
    if (last) {
      return last.category;
    }
  }
  return null;
}
