import type { Wording } from '../domain/design';
import type { DateFormats } from './dates';

export interface TemplateText extends Pick<Wording, 'title' | 'subtitle' | 'leadIn' | 'body'> {
  name: string;
  /** Comma-separated search terms. */
  keywords: string;
}

/** The content of `templates.json`: text that appears on certificates, in the language of the certificate. */
export interface TemplateTexts {
  dateLabel: string;
  /** What previews show in place of a recipient. */
  samples: { names: string[]; organization: string; church: string; company: string; club: string };
  /** What a shared template shows in place of the values that it leaves out. */
  blanks: { name: string; organization: string };
  templates: Record<string, TemplateText>;
}

export interface Locale {
  app: object;
  templates: TemplateTexts;
  dates: DateFormats;
}
