import {linkKind} from '@town-guide/core/links/linkKind';
import type {MarkedToken, Token} from 'marked';
import {StyleSheet, Text} from 'react-native';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {fonts} from '../../styles/fonts';
import {colors} from '../../styles/tokens';

/** The words within one block. It sits inside an `AppText`. */
export function InlineText({tokens}: {tokens: Token[]}) {
  return (tokens as MarkedToken[]).map((token, index) => (
    <Span key={index} token={token} />
  ));
}

function Span({token}: {token: MarkedToken}) {
  const {openLink} = useHandoff();
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <InlineText tokens={token.tokens} />
        </Text>
      );
    case 'link':
      return linkKind(token.href) === 'refused' ? (
        <InlineText tokens={token.tokens} />
      ) : (
        <Text
          role="link"
          style={styles.link}
          onPress={() => openLink(token.href)}>
          <InlineText tokens={token.tokens} />
        </Text>
      );
    case 'br':
      return '\n';
    case 'text':
    case 'escape':
    case 'codespan':
    case 'image':
      return token.text;
    default:
      return token.raw;
  }
}

const styles = StyleSheet.create({
  strong: {...fonts.bold, color: colors.title},
  em: {fontStyle: 'italic'},
  del: {textDecorationLine: 'line-through'},
  link: {color: colors.link, textDecorationLine: 'underline'},
});
