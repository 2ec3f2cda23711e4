import type { Assessment } from './assessment';
import type { Pattern } from './pattern';
import type { Ratio } from './ratio';
import { formatPercent, formatRatio } from './reviewFormat';
import type { ReviewTotals } from './reviewTotals';

interface Finding {
  title: string;
  /** The figure behind a pattern: "In 5 von 18 möglichen Fällen (28 %)". */
  evidence?: string;
  hint: string;
}

export const DISCLAIMER = 'Beobachtungshilfe, keine Diagnose';

export const PERSISTENT_ERRORS_HINT =
  'Bleiben die Schwierigkeiten trotz Übung über mehrere Wochen bestehen, sprechen Sie mit der Lehrkraft oder der schulpsychologischen Beratung. Ob eine Rechenschwäche vorliegt, kann diese App nicht feststellen.';

const PATTERN_TEXTS: Record<Pattern, Finding> = {
  reversal_dictation: {
    title: 'Zahlendreher im Diktat',
    hint: 'Zahlendreher sind anfangs häufig, denn wir sprechen die Einer vor den Zehnern. Lassen Sie das Kind das ganze Wort anhören und fragen Sie: „Wie viele Zehner hörst du?“ Dann legt es die Zahl mit Stangen und Würfeln und schreibt sie auf.',
  },
  reversal_word: {
    title: 'Zahlendreher im Zahlwort',
    hint: 'Das Kind nennt Zehner und Einer vertauscht. Legen Sie die Zahlenkarten 40 und 7 übereinander und ziehen Sie sie wieder auseinander. Sprechen Sie gemeinsam: „vierzig und sieben, das heißt siebenundvierzig“.',
  },
  reversal_material: {
    title: 'Zahlendreher mit Material',
    hint: 'Zehner und Einer werden auch mit Material vertauscht. Lassen Sie viele Dinge zu Zehnern bündeln und das Ergebnis in eine Stellenwerttafel eintragen. Legen Sie danach 47 und 74 nebeneinander: Wo sind es mehr, und warum?',
  },
  reversal_thousands: {
    title: 'Zahlendreher vor „tausend“',
    hint: 'Auch vor „tausend“ sprechen wir die Einer zuerst, wie in „siebenundvierzigtausend“. Lassen Sie erst die Zahl vor „tausend“ schreiben, dann eine kleine Lücke, dann die letzten drei Stellen.',
  },
  teen_ty: {
    title: 'Verwechselt -zehn und -zig',
    hint: '„Vierzehn“ und „vierzig“ unterscheiden sich erst am Wortende. Sprechen Sie solche Paare deutlich vor und lassen Sie beide Zahlen legen: ein Zehner und vier Einer oder vier Zehner. Prüfen Sie auch, ob das Kind den Unterschied in ruhiger Umgebung hört.',
  },
  zero_added: {
    title: 'Schreibt zu viele Nullen',
    hint: 'Das Kind schreibt die Teile der Zahl hintereinander, etwa 20010 für 210. Legen Sie die Karte 10 auf die Karte 200, sodass die rechten Ränder übereinanderliegen. So sieht es, dass jede Stelle genau eine Ziffer bekommt.',
  },
  zero_omitted: {
    title: 'Null fehlt oder verrutscht',
    hint: 'Eine Null in der Zahl hört man nicht, sie hält aber eine Stelle frei. Lassen Sie 35, 305 und 350 legen und in die Stellenwerttafel eintragen. Fragen Sie jedes Mal: „Wovon gibt es keine?“',
  },
  units_first: {
    title: 'Schreibt die Einer zuerst',
    hint: 'Das Kind schreibt oft die Einer vor den Zehnern; das zählt nicht als Fehler. Beim Tippen und bei größeren Zahlen können so aber Dreher entstehen. Sprechen Sie mit der Schule ab, ob Sie üben: erst zu Ende hören, dann von links nach rechts schreiben.',
  },
};

const ASSESSMENT_TEXTS: Record<Exclude<Assessment['kind'], 'patterns'>, Finding> = {
  too_few_tasks: {
    title: 'Noch zu wenige Aufgaben',
    hint: 'Für einen Hinweis braucht es mindestens zehn Übungsaufgaben, in denen derselbe Fehler möglich war. Lassen Sie das Kind noch einige Runden üben.',
  },
  no_errors: {
    title: 'Keine Fehler',
    hint: 'Alle Übungsaufgaben in diesem Zeitraum waren richtig. Sie können weitere Übungen oder einen größeren Zahlenraum einstellen.',
  },
  no_pattern: {
    title: 'Kein klares Muster',
    hint: 'Die Fehler zeigen bisher kein klares Muster. Schauen Sie bei einigen Aufgaben zu und lassen Sie das Kind laut denken. Achten Sie auch darauf, ob die App Schrift und Sprache richtig erkennt.',
  },
};

export function getAssessmentTitle(assessment: Assessment): string {
  return assessment.kind === 'patterns'
    ? PATTERN_TEXTS[assessment.patterns[0]].title
    : ASSESSMENT_TEXTS[assessment.kind].title;
}

function formatEvidence(pattern: Pattern, ratio: Ratio): string {
  const baseName = pattern === 'units_first' ? 'richtig gelösten Diktaten' : 'möglichen Fällen';
  return `In ${formatRatio(ratio)} ${baseName} (${formatPercent(ratio)})`;
}

/** One finding for each dominant pattern, or a single one that says why there is none. */
export function listFindings(assessment: Assessment, totals: ReviewTotals): Finding[] {
  if (assessment.kind !== 'patterns') return [ASSESSMENT_TEXTS[assessment.kind]];
  return assessment.patterns.map((pattern) => ({
    ...PATTERN_TEXTS[pattern],
    evidence: formatEvidence(pattern, totals.patterns[pattern]),
  }));
}
