import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { findBuiltInTemplate } from '../../catalog';
import { TemplateSample } from '../../components/TemplateSample';
import { useTranslation } from '../../hooks/useTranslation';
import { toBuiltInListing } from '../../services/templates/templateListings';

interface ShowcaseCertificateProps {
  templateId: string;
  width: number;
  style: StyleProp<ViewStyle>;
}

/** A built-in template as an illustration. */
export function ShowcaseCertificate({ templateId, width, style }: ShowcaseCertificateProps): ReactElement {
  const { language } = useTranslation();
  const listing = useMemo(() => {
    const template = findBuiltInTemplate(templateId);
    return template && toBuiltInListing(template, language, 'a4');
  }, [templateId, language]);
  return <View style={style}>{listing && <TemplateSample listing={listing} maxWidth={width} />}</View>;
}
