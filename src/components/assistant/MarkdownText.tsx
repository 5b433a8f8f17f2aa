import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { fontFamily } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';

interface MarkdownTextProps {
  markdown: string;
}

/** A model's reply is untrusted, so links, images and HTML are rendered as plain text. */
export function MarkdownText({ markdown }: MarkdownTextProps): ReactElement {
  return <View style={styles.blocks}>{renderTokens(Lexer.lex(markdown), renderBlock)}</View>;
}

function renderTokens(tokens: Token[], renderToken: (token: MarkedToken) => ReactNode): ReactNode {
  // `Token` also admits the tokens of extensions, and none is installed.
  return (tokens as MarkedToken[]).map((token, index) => (
    <Fragment key={index}>{renderToken(token)}</Fragment>
  ));
}

function renderInline(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
      return <Text style={styles[token.type]}>{renderTokens(token.tokens, renderInline)}</Text>;
    case 'br':
      return '\n';
    case 'del':
      // In a reply a tilde means "approximately", not strikethrough.
      return token.raw;
    default:
      if ('tokens' in token && token.tokens) return renderTokens(token.tokens, renderInline);
      return 'text' in token ? token.text : token.raw;
  }
}

function renderList({ items, ordered, start }: Tokens.List): ReactNode {
  return items.map((item, index) => (
    <Row key={index} align="flex-start">
      <AppText color="textSecondary" align="right" style={ordered && styles.number}>
        {ordered ? `${Number(start) + index}.` : '•'}
      </AppText>
      <View style={styles.listItem}>{renderTokens(item.tokens, renderBlock)}</View>
    </Row>
  ));
}

function renderBlock(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'space':
      return null;
    case 'hr':
      return <Divider />;
    case 'list':
      return renderList(token);
    case 'blockquote':
      return renderTokens(token.tokens, renderBlock);
    default:
      return (
        <AppText variant={token.type === 'heading' ? 'bodyStrong' : 'body'}>
          {renderInline(token)}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  listItem: { flex: 1, gap: spacing.xs },
  number: { minWidth: spacing.lg },
  strong: { fontFamily: fontFamily.semiBold },
  // The app bundles no italic face, and iOS does not synthesize one.
  em: { fontFamily: fontFamily.medium },
});
