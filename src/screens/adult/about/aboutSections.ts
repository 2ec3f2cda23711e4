import { DIRECTION_LABELS } from '../../../domain/practice/direction';
import { DISCLAIMER } from '../../../domain/review/patternTexts';
import { HELP_LEVELS_DESCRIPTION, HELP_MODE_DESCRIPTIONS } from '../helpDescriptions';

interface AboutEntry {
  heading: string;
  text: string;
  /** Plain text, never a link: the app opens no network address. */
  source?: string;
}

export interface AboutSection {
  title: string;
  entries: AboutEntry[];
}

const CC_BY_LICENCE = 'Lizenz CC BY 4.0 (creativecommons.org/licenses/by/4.0)';

export const EXERCISES_SECTION: AboutSection = {
  title: 'Die Übungen',
  entries: [
    {
      heading: 'Entdecken',
      text: 'Das Kind legt, hört, spricht und schreibt eine Zahl und vergleicht sie mit ihrer Umkehrzahl. Hier wird nichts bewertet.',
    },
    {
      heading: 'Üben',
      text: `Eine Runde hat zehn Aufgaben aus bis zu fünf Übungen: ${Object.values(DIRECTION_LABELS).join(', ')}. Zahlen, die schwerfallen, kommen öfter, und falsch gelöste kehren bald zurück.`,
    },
    {
      heading: 'Detektiv',
      text: 'Passen Zahl und Wort? Die Fallen sind typische Fehler: Zahlendreher, „vierzehn“ statt „vierzig“ und eine verrutschte Null.',
    },
  ],
};

export const HELP_SECTION: AboutSection = {
  title: 'Die Hilfen',
  entries: [
    {
      heading: 'Drei Stufen',
      text: HELP_LEVELS_DESCRIPTION,
    },
    { heading: 'Automatisch', text: HELP_MODE_DESCRIPTIONS.auto },
    {
      heading: 'Nach einem Zahlendreher',
      text: 'Es gibt keinen zweiten Versuch. Die Ziffern wandern an ihre Stelle, der Kauz spricht die Zahl in Teilen, und das Kind wählt zwischen der Zahl und ihrem Dreher.',
    },
  ],
};

export const DATA_SECTION: AboutSection = {
  title: 'Ihre Daten',
  entries: [
    {
      heading: 'Was gespeichert wird',
      text: 'Name, Farbe und Einstellungen jedes Kindes sowie jede gelöste Aufgabe mit Antwort, Schreibfolge, Dauer und Zeitpunkt. Stimme und Handschrift werden auf dem Gerät erkannt und nicht gespeichert.',
    },
    {
      heading: 'Wo die Daten liegen',
      text: 'Nur auf diesem Gerät. Zahlenkauz nutzt kein Internet und hat keine Werbung, keine Anmeldung und kein Tracking. Wer ein Profil oder die App löscht, löscht auch die Daten. Eine Sicherung gibt es nicht.',
    },
  ],
};

export const RESEARCH_SECTION: AboutSection = {
  title: 'Die Forschung dahinter',
  entries: [
    {
      heading: 'Dreher sind häufig',
      text: 'In einem Zahlendiktat machten deutschsprachige Kinder deutlich mehr Fehler als japanische. Ihre häufigsten Fehler waren Zahlendreher.',
      source: 'Moeller, Zuber, Olsen, Nuerk & Willmes 2015, doi:10.3389/fpsyg.2015.00740',
    },
    {
      heading: 'Die Sprache spielt mit',
      text: 'Das Tschechische kennt beide Wortfolgen. Bei Siebenjährigen enthielt mit verdrehten Zahlwörtern etwa jeder zweite Fehler einen Dreher, mit unverdrehten fast keiner.',
      source: 'Pixner u. a. 2011, doi:10.1016/j.ridd.2011.06.004',
    },
    {
      heading: 'Ein Dreher allein sagt wenig',
      text: 'Bei Kindern der 2. und 3. Klasse hatte das Verständnis der Stellenwerte nur einen kleinen Einfluss auf Dreher. Deshalb stellt der Rückblick Wort- und Materialaufgaben nebeneinander.',
      source: 'Herzog & Fritz 2022, doi:10.3389/feduc.2021.642153',
    },
    {
      heading: '„Vierzig und sieben“',
      text: 'Wurden die Zehner zuerst diktiert, machten österreichische Schulkinder weniger Fehler. Ein Autor dieses Tagungsbeitrags gehört dem Verein an, der für diese Sprechweise wirbt.',
      source: 'Kramer, Morfeld & Summer 2025, doi:10.17877/DE290R-26082',
    },
    {
      heading: DISCLAIMER,
      text: 'Die Angaben folgen den Kurzfassungen der Studien. Keine von ihnen hat Zahlenkauz untersucht. Die Hinweise im Rückblick sind nicht fachlich begutachtet, und eine Rechenschwäche kann die App nicht feststellen.',
    },
  ],
};

export const CREDITS_SECTION: AboutSection = {
  title: 'Dank und Lizenzen',
  entries: [
    {
      heading: 'Stimme',
      text: 'Erzeugt mit SVOX Pico.',
      source: '© 2008–2009 SVOX AG, Zürich. Apache License 2.0.',
    },
    {
      heading: 'Schriften und Symbole',
      text: 'Kauz Schule ist eine veränderte Fassung der Schrift Andika. Dazu kommen Inter und Ionicons.',
      source:
        'Andika © 2004–2022 SIL International und Inter © 2020 The Inter Project Authors, beide SIL Open Font License 1.1. Ionicons © Ionic, MIT-Lizenz.',
    },
    {
      heading: 'Handschrift',
      text: 'Die Ziffernerkennung wurde mit veränderten Auszügen aus drei Datensammlungen trainiert. Dank an alle, die sie geschrieben, gesammelt und beschriftet haben.',
      source: [
        `E. Alpaydin, F. Alimoglu (Boğaziçi University): Pen-Based Recognition of Handwritten Digits. UCI Machine Learning Repository, doi:10.24432/C5MG6K. ${CC_BY_LICENCE}.`,
        `F. Prat, M. J. Castro, D. Llorens, A. Marzal, J. M. Vilar: UJI Pen Characters (Version 2). UCI Machine Learning Repository, doi:10.24432/C5FG8S. ${CC_BY_LICENCE}.`,
        'kensanata und Mitwirkende: Numbers, sortiert von Kento Nishi. CC0 1.0.',
      ].join('\n\n'),
    },
  ],
};
