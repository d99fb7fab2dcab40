import {lexer, type MarkedToken, type Token, type Tokens} from 'marked';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {InlineText} from './InlineText';

/** Markdown as native text. No HTML is ever made, so HTML in the source stays the text that was typed. */
export function RichText({markdown}: {markdown: string}) {
  const tokens = useMemo(() => lexer(markdown), [markdown]);
  return <Blocks tokens={tokens} />;
}

function Blocks({tokens}: {tokens: Token[]}) {
  return (
    <View style={styles.blocks}>
      {(tokens as MarkedToken[]).map((token, index) => (
        <Block key={index} token={token} first={index === 0} />
      ))}
    </View>
  );
}

function Block({token, first}: {token: MarkedToken; first: boolean}) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <View style={styles.rule} />;
    case 'heading':
      return (
        <AppText
          variant={token.depth <= 2 ? 'heading' : 'label'}
          role="heading"
          aria-level={2}
          style={!first && styles.heading}>
          <InlineText tokens={token.tokens} />
        </AppText>
      );
    case 'paragraph':
    case 'text':
      return (
        <AppText selectable>
          <InlineText tokens={token.tokens ?? [token]} />
        </AppText>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'code':
      return <AppText selectable>{token.text}</AppText>;
    default:
      return <AppText selectable>{token.raw.trim()}</AppText>;
  }
}

function List({list}: {list: Tokens.List}) {
  return (
    <View role="list">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <AppText color="accentText">
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </AppText>
          <View style={styles.cell}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({table}: {table: Tokens.Table}) {
  return [table.header, ...table.rows].map((cells, row) => (
    <View key={row} style={[styles.row, styles.rule]}>
      {cells.map((cell, column) => (
        <AppText
          key={column}
          variant="detail"
          bold={row === 0}
          style={styles.cell}>
          <InlineText tokens={cell.tokens} />
        </AppText>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  blocks: {gap: space.s},
  heading: {marginTop: space.m},
  rule: {
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  quote: {
    paddingLeft: space.m,
    borderLeftWidth: 3,
    borderLeftColor: colors.rule,
  },
  row: {flexDirection: 'row', gap: space.s},
  cell: {flex: 1},
});
