import { type Language, type Text as Bilingual, localize } from '@certprep/core';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useLanguage } from '@/i18n';
import { Text, type TextProps } from './text';
import { MONO_FONT, useColors } from './theme';

interface Props extends TextProps {
  text: Bilingual;
  /** Defaults to the interface's language. */
  language?: Language;
  /** Draws the stretches outside backticks, for instance to link glossary terms. */
  renderProse?: (prose: string) => ReactNode;
}

// French spaces its punctuation and its thousands, which must not start a line.
const bindPunctuation = (prose: string) =>
  prose
    .replace(/ ([?!:;»%])/g, '\u00a0$1')
    .replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0')
    .replace(/« /g, '«\u00a0');

/** Text from a pack. It is never markup: backticks only switch to the monospaced face. */
export function PackText({ text, language, renderProse = (prose) => prose, ...rest }: Props) {
  const colors = useColors();
  const interfaceLanguage = useLanguage();
  const wanted = language ?? interfaceLanguage;
  const { value, isFallback } = localize(text, wanted);
  return (
    <Text {...rest} {...{ lang: isFallback ? 'en' : wanted }}>
      {value.split(/`([^`]+)`/).map((part, index) =>
        index % 2 === 1 ? (
          <NativeText key={index} style={{ fontFamily: MONO_FONT }}>
            {part}
          </NativeText>
        ) : (
          <Fragment key={index}>{renderProse(bindPunctuation(part))}</Fragment>
        ),
      )}
      {isFallback && ' '}
      {isFallback && (
        <Text variant="badge" color="muted" testID="english-fallback" style={{ backgroundColor: colors.raised }}>
          {'\u00a0EN\u00a0'}
        </Text>
      )}
    </Text>
  );
}
