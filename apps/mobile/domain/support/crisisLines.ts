export interface CrisisLine {
  name: string;
  number: string;
  /** Set only where the same number accepts SMS. */
  acceptsTexts?: true;
}

/**
 * Keyed by ISO 3166 region code. Each number is listed by findahelpline.com and by one other
 * source: Wikipedia's "List of suicide crisis lines", or theshillongtimes.com (IN),
 * mhlw.go.jp (JP) and eiec.kdi.re.kr (KR). Not every line is open all day.
 */
export const CRISIS_LINES: Partial<Record<string, CrisisLine>> = {
  AT: { name: "TelefonSeelsorge", number: "142" },
  AU: { name: "Lifeline", number: "13 11 14" },
  BR: { name: "Centro de Valorização da Vida", number: "188" },
  CA: { name: "9-8-8 Suicide Crisis Helpline", number: "988", acceptsTexts: true },
  CH: { name: "Die Dargebotene Hand", number: "143" },
  CN: { name: "National mental health helpline", number: "12356" },
  DE: { name: "TelefonSeelsorge", number: "0800 111 0 111" },
  ES: { name: "Línea 024", number: "024" },
  FR: { name: "Numéro national de prévention du suicide", number: "3114" },
  GB: { name: "Samaritans", number: "116 123" },
  IE: { name: "Samaritans", number: "116 123" },
  IN: { name: "Tele MANAS", number: "14416" },
  JP: { name: "Yorisoi Hotline", number: "0120 279 338" },
  KR: { name: "Suicide Prevention Hotline", number: "109" },
  MX: { name: "SAPTEL", number: "55 5259 8121" },
  NL: { name: "113 Zelfmoordpreventie", number: "113" },
  NZ: { name: "1737, Need to talk?", number: "1737", acceptsTexts: true },
  PL: { name: "Kryzysowy Telefon Zaufania", number: "116 123" },
  SE: { name: "Självmordslinjen", number: "90101" },
  SG: { name: "Samaritans of Singapore", number: "1767" },
  US: { name: "988 Suicide & Crisis Lifeline", number: "988", acceptsTexts: true },
  ZA: { name: "SADAG Suicide Crisis Line", number: "0800 567 567" },
};
