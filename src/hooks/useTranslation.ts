import { createContext } from 'react';
import type { Translator } from '../i18n/translator';
import { useRequiredContext } from './useRequiredContext';

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslation(): Translator {
  return useRequiredContext(TranslatorContext, 'TranslatorContext');
}
