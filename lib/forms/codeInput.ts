import { LIMITS } from '@/constants/limits';

export interface CodeFormat {
  length: number;
  ignoredCharacters: RegExp;
}

export const SIGN_IN_CODE_FORMAT: CodeFormat = {
  length: LIMITS.signInCodeLength,
  ignoredCharacters: /\D/g,
};

export const INVITE_CODE_FORMAT: CodeFormat = {
  length: LIMITS.inviteCodeLength,
  ignoredCharacters: /[^A-Z\d]/g,
};

/**
 * Returns the code in `text`, the content of a field that held `previousCode`. A whole code that
 * is pasted or autofilled, alone or within its message, replaces the earlier characters.
 */
export function parseCodeInput(
  text: string,
  previousCode: string,
  { length, ignoredCharacters }: CodeFormat,
): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const wholeCode = addedText
    .split(/\W+/)
    .find((word) => word.length === length && word.search(ignoredCharacters) === -1);
  if (wholeCode !== undefined) return wholeCode;

  const characters = text.toUpperCase().replace(ignoredCharacters, '');
  const addsWholeCode = characters.length >= previousCode.length + length;
  return addsWholeCode ? characters.slice(-length) : characters.slice(0, length);
}
