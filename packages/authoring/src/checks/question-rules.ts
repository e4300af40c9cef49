import { type Question, type Text, questionFaults } from '@certprep/core';
import { LANGUAGES, inLanguage } from './words.ts';

const LONGEST_HOOK = 20;
const SVG_ELEMENTS = new Set('svg g path rect circle ellipse line polyline polygon text tspan'.split(' '));
const CHOOSE = { en: ['two', 'three', 'four'], fr: ['deux', 'trois', 'quatre'] };
const POINTS_AT_OPTIONS = /\b(all|none|both) of the above\b|\b(option|answer) [A-F]\b/;

function partsOf({ payload }: Question): { label: Text; why: Text }[] {
  if ('blanks' in payload) return payload.blanks;
  if ('regions' in payload) return payload.regions;
  const parts = 'options' in payload ? payload.options : 'steps' in payload ? payload.steps : payload.items;
  return parts.map(({ text, why }) => ({ label: text, why }));
}

function* textFaults(question: Question) {
  const parts = partsOf(question);
  const { stem, explanation, hook } = question;
  const prose: [string, Text][] = [
    ...Object.entries({ stem, explanation, hook }),
    ...parts.map(({ why }, index): [string, Text] => [`why ${index + 1}`, why]),
  ];
  for (const [name, { en, fr }] of prose) {
    if (en === '') yield `the ${name} is missing`;
    else if (!fr || fr === en) yield `the ${name} has no French of its own`;
  }
  if (parts.some(({ label }) => !label.fr)) yield 'an option or label has no French';
  for (const language of LANGUAGES) {
    const words = inLanguage(hook, language)
      .split(/\s+/)
      .filter((word) => /[\p{L}\p{N}]/u.test(word));
    if (words.length > LONGEST_HOOK) yield `the ${language} hook has more than ${LONGEST_HOOK} words`;
  }
  if (
    [
      ...parts.map(({ label }) => label.en.replace(/^./, (first) => first.toLowerCase())),
      ...prose.map(([, { en }]) => en),
    ].some((en) => POINTS_AT_OPTIONS.test(en))
  ) {
    yield 'a text points at other options, which are shuffled';
  }
}

function* choiceFaults(question: Question) {
  if (question.kind === 'single' && question.payload.options.length !== 4) yield 'a single question has four options';
  if (question.kind !== 'multi') return;
  const { options, correct } = question.payload;
  if (options.length < 5 || options.length > 6) yield 'a multi question has five or six options';
  for (const language of LANGUAGES) {
    const count = CHOOSE[language][correct.length - 2];
    if (!count || !inLanguage(question.stem, language).toLowerCase().includes(count))
      yield `the ${language} stem must say how many to choose, two to four`;
  }
}

function* pictureFaults({ imageUrl, imageAlt }: Question) {
  if (!imageUrl) return;
  const svg = decodeURIComponent(imageUrl);
  if (!imageAlt) yield 'the picture has no imageAlt';
  if (!/viewBox="0 0 360 \d+"/.test(svg)) yield 'the picture needs viewBox="0 0 360 H"';
  for (const [, name = ''] of svg.matchAll(/<([a-z][\w:-]*)/gi))
    if (!SVG_ELEMENTS.has(name)) yield `the picture may not use <${name}>`;
  if (/\s(on\w+|style|(xlink:)?href)\s*=/i.test(svg)) yield 'the picture may not have styles, links or handlers';
}

export const checkQuestion = (question: Question): string[] => [
  ...questionFaults(question),
  ...textFaults(question),
  ...choiceFaults(question),
  ...pictureFaults(question),
  ...(question.isPreview && question.reserved ? ['a preview cannot be reserved'] : []),
];
