import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CertificateDesign, FieldValues } from '../domain/design';
import { useImageSource } from '../hooks/useImageSource';
import { CertificateView } from '../rendering/CertificateView';
import { layoutCertificate } from '../rendering/layoutCertificate';
import type { Scene } from '../rendering/scene';
import { createThemedStyles, RADII } from '../theme';

interface PreviewProps {
  maxWidth: number;
  maxHeight?: number;
  /** Without a label the preview is decoration, hidden from screen readers. */
  label?: string;
}

/** A page with its shadow, as large as fits. */
export function ScenePreview({
  scene,
  maxWidth,
  maxHeight = Infinity,
  label,
}: PreviewProps & { scene: Scene }): ReactElement {
  const styles = useStyles();
  const getImageSource = useImageSource();
  const width = Math.min(maxWidth, (maxHeight * scene.width) / scene.height);
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={styles.shadow}>
      <View style={styles.page}>
        <CertificateView scene={scene} width={width} getImageSource={getImageSource} />
      </View>
    </View>
  );
}

/** Lays out again whenever `design` or `values` changes identity. */
export function CertificatePreview({
  design,
  values,
  ...previewProps
}: PreviewProps & { design: CertificateDesign; values: FieldValues }): ReactElement {
  const scene = useMemo(() => layoutCertificate(design, values), [design, values]);
  return <ScenePreview scene={scene} {...previewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  shadow: { alignSelf: 'center', borderRadius: RADII.page, boxShadow: colors.pageShadow },
  page: { borderRadius: RADII.page, overflow: 'hidden', pointerEvents: 'none' },
}));
