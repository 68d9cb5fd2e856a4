import { useMemo, useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { useTranslation } from '../../hooks/useTranslation';
import { listEncodingPreviews, type EncodingPreview, type RosterEncoding } from '../../roster';

interface EncodingChooserProps {
  bytes: Uint8Array;
  onChoose: (encoding: RosterEncoding) => void;
}

const MAX_LANGUAGE_COUNT = 4;

function describeEncoding({ encoding, languages }: EncodingPreview): string {
  const languageNames = languages.slice(0, MAX_LANGUAGE_COUNT).map((language) => LANGUAGE_NAMES[language]);
  return [encoding, languageNames.join(', ')].filter(Boolean).join(' · ');
}

/** Names the cause of garbled text, and opens a sheet with the same cells in each encoding. */
export function EncodingChooser({ bytes, onChoose }: EncodingChooserProps): ReactElement {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const previews = useMemo(() => listEncodingPreviews(bytes, language), [bytes, language]);
  const cause = { title: t('errors.encodingRequired'), message: t('roster.errorHints.encodingRequired') };
  return (
    <>
      <Notice
        tone="warning"
        {...cause}
        action={{ label: t('roster.chooseEncoding'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} title={t('roster.chooseEncoding')} onClose={() => setIsOpen(false)}>
        <Notice tone="warning" {...cause} />
        <RowGroup>
          {previews.map((preview) => (
            <ListRow
              key={preview.encoding}
              title={preview.text}
              subtitle={describeEncoding(preview)}
              onPress={() => onChoose(preview.encoding)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
