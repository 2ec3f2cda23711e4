import { MAX_PROFILE_COUNT } from './profile';
import { cleanName, findNameProblem, getNameKey, type NameProblem } from './profileName';

type RefusalReason = NameProblem | 'profile_limit';

export interface RefusedName {
  name: string;
  reason: RefusalReason;
}

interface CheckedNameList {
  acceptedNames: string[];
  refusedNames: RefusedName[];
}

const LINE_BREAKS = /[\n\r\v\f\u2028\u2029]/;
const SEPARATORS = /[,;\t，；،]/;
/** The first cell of "7;Mia" or "7<tab>Mia", as a spreadsheet exports it. */
const ROW_NUMBER_CELL = /^\s*\d{1,3}\.?[;,\t](?=\s*[^\d\s])/;
/** "1. ", "2) ", "03 " or a bullet. A number alone is a name: some classes use numbers for privacy. */
const LIST_MARKER = /^(?:\d{1,3}(?:[.):] ?| )(?=\D)|[-–*•◦▪·●☐] ?)/;
const QUOTED_TEXT = /^["„“](.*)["“”]$/;

function splitLine(line: string, isOneOfSeveral: boolean): string[] {
  // In a table with several rows, the cells of a row are one child: "Mia<tab>M."
  const entries = (isOneOfSeveral ? line.replace(/\t/g, ' ') : line).split(SEPARATORS);
  // "Mia, Ben und Lea" is a list, while "Mia und Co" alone is a name.
  return entries.length > 1 ? entries.flatMap((entry) => entry.split(' und ')) : entries;
}

/** Splits at line breaks, commas and semicolons, and drops blank entries and list markers. */
function splitNameList(text: string): string[] {
  const lines = text.split(LINE_BREAKS).filter((line) => cleanName(line) !== '');
  return lines
    .flatMap((line) => splitLine(line.replace(ROW_NUMBER_CELL, ''), lines.length > 1))
    .map((entry) => cleanName(entry).replace(LIST_MARKER, '').replace(QUOTED_TEXT, '$1').trim())
    .filter((name) => name !== '');
}

/** Sorts each name of a typed or pasted list into accepted and refused, in list order. */
export function checkNameList(text: string, existingNames: readonly string[]): CheckedNameList {
  const acceptedNames: string[] = [];
  const refusedNames: RefusedName[] = [];
  const takenKeys = existingNames.map(getNameKey);
  for (const name of splitNameList(text)) {
    const isFull = takenKeys.length >= MAX_PROFILE_COUNT;
    const reason = isFull ? 'profile_limit' : findNameProblem(name, takenKeys);
    if (reason) {
      refusedNames.push({ name, reason });
    } else {
      acceptedNames.push(name);
      takenKeys.push(getNameKey(name));
    }
  }
  return { acceptedNames, refusedNames };
}
