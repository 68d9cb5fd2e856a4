import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldFrame } from '../../../components/TextField';
import {
  COMPOSITION_IDS,
  EMBLEM_IDS,
  FRAME_ID,
  ORIENTATIONS,
  PALETTE_IDS,
  PATTERN_IDS,
  TYPE_PAIRING_IDS,
  type CompositionId,
  type FrameId,
  type PatternId,
} from '../../../domain/designOptions';
import type { StyleChanges } from '../../../editing/restyleDesign';
import { useTranslation } from '../../../hooks/useTranslation';
import { FRAMES } from '../../../rendering/frames';
import { RADII } from '../../../theme';
import { useDesign } from '../editorContext';
import { useRestyle } from '../hooks/useRestyle';
import { DesignStrip } from './DesignStrip';
import { OptionStrip } from './OptionStrip';
import {
  EMBLEM_TILE_SIZE,
  EmblemTile,
  FONT_TILE_WIDTH,
  PALETTE_TILE_SIZE,
  PaletteTile,
  TypePairingTile,
} from './optionTiles';
import { PaperControl } from './PaperControl';

const FRAME_IDS = Object.values(FRAME_ID);
const EMBLEM_OPTIONS = [null, ...EMBLEM_IDS];

const getFrameChanges = (frameId: FrameId): StyleChanges => ({
  frameId,
  paletteId: FRAMES[frameId].defaultPaletteId,
});
const getCompositionChanges = (compositionId: CompositionId): StyleChanges => ({ compositionId });
const getPatternChanges = (patternId: PatternId): StyleChanges => ({
  background: { kind: 'builtin', patternId },
});

export function FramePanel({ patternId }: { patternId: PatternId }): ReactElement {
  const { t } = useTranslation();
  const design = useDesign();
  const restyle = useRestyle();
  return (
    <>
      <Card>
        <DesignStrip
          label={t('editor.tabs.frame')}
          options={FRAME_IDS}
          value={design.frameId}
          getChanges={getFrameChanges}
        />
        {/* A frame brings its own palette, and the key scrolls that one into view. */}
        <OptionStrip
          key={design.frameId}
          label={t('editor.palettes')}
          options={PALETTE_IDS}
          value={design.paletteId}
          onChange={(paletteId) => restyle({ paletteId })}
          optionWidth={PALETTE_TILE_SIZE}
          optionRadius={RADII.pill}
          renderOption={(paletteId) => <PaletteTile paletteId={paletteId} />}
        />
      </Card>
      <Card>
        <DesignStrip
          label={t('editor.compositions')}
          options={COMPOSITION_IDS}
          value={design.compositionId}
          getChanges={getCompositionChanges}
        />
        <OptionStrip
          label={t('editor.typePairings')}
          options={TYPE_PAIRING_IDS}
          value={design.typePairingId}
          onChange={(typePairingId) => restyle({ typePairingId })}
          optionWidth={FONT_TILE_WIDTH}
          optionRadius={RADII.tile}
          renderOption={(typePairingId) => <TypePairingTile typePairingId={typePairingId} />}
        />
      </Card>
      <Card>
        <OptionStrip
          label={t('editor.emblems')}
          options={EMBLEM_OPTIONS}
          value={design.emblemId}
          onChange={(emblemId) => restyle({ emblemId })}
          optionWidth={EMBLEM_TILE_SIZE}
          optionRadius={RADII.tile}
          getOptionLabel={(emblemId) => (emblemId ? undefined : t('editor.none'))}
          renderOption={(emblemId) => <EmblemTile emblemId={emblemId} paletteId={design.paletteId} />}
        />
        <DesignStrip
          label={t('editor.patterns')}
          options={PATTERN_IDS}
          value={patternId}
          getChanges={getPatternChanges}
          isBackdropOnly
        />
      </Card>
      <Card>
        <FieldFrame label={t('editor.orientation')}>
          <SegmentedControl
            options={ORIENTATIONS.map((value) => ({ value, label: t(`orientation.${value}`) }))}
            value={design.orientation}
            onChange={(orientation) => restyle({ orientation })}
          />
        </FieldFrame>
        <PaperControl />
      </Card>
    </>
  );
}
