import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BUILT_IN_TEMPLATES, createTemplateDesign, getSampleValues } from '../../catalog';
import { CertificatePreview } from '../../components/ScenePreview';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useColors } from '../../theme';

const VIEWFINDER_SIZE = { width: 280, height: 212 };
const VIEWFINDER_CORNERS =
  'M2 38V18Q2 2 18 2H38 M242 2H262Q278 2 278 18V38 M278 174V194Q278 210 262 210H242 M38 210H18Q2 210 2 194V174';
const PAGE_WIDTH_FRACTION = 0.82;

/** A paper certificate in the viewfinder of a scanner. */
export function ScanIllustration({ height }: { height: number }): ReactElement {
  const { language } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const design = useMemo(() => createTemplateDesign(BUILT_IN_TEMPLATES[0], language, 'a4'), [language]);
  const values = useMemo(() => getSampleValues(language, today), [language, today]);
  const width = (height * VIEWFINDER_SIZE.width) / VIEWFINDER_SIZE.height;
  return (
    <View aria-hidden style={[styles.viewfinder, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEWFINDER_SIZE.width} ${VIEWFINDER_SIZE.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={VIEWFINDER_CORNERS}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.page}>
        <CertificatePreview design={design} values={values} maxWidth={width * PAGE_WIDTH_FRACTION} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center' },
  page: { transform: [{ rotate: '-3deg' }] },
});
