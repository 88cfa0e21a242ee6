import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useChangePlotState } from '@/src/context/usePlot';
import type { Verdict } from '@/src/services/plot/plotView';
import { SPACING } from '@/src/services/theme/tokens';
import {
  BODE_MODES,
  isClosedLoopView,
  type BodeMode,
  type PlotViewId,
} from '@/src/services/workspace/plotState';

import { PlotVerdict } from './PlotVerdict';
import { LoopSwitch } from '../LoopSwitch';

interface ReadoutFooterProps {
  readonly viewId: PlotViewId;
  readonly bodeMode: BodeMode;
  readonly verdict: Verdict | null;
  /** 'link' saves a line: the verdict replaces the label of the link to the details. */
  readonly verdictPosition: 'line' | 'link' | 'none';
  readonly onShowDetails: () => void;
}

const BODE_MODE_LABELS: Record<BodeMode, string> = {
  response: 'Response',
  loop: 'Loop',
  closedLoop: 'Closed loop',
};
const BODE_MODE_OPTIONS = BODE_MODES.map((value) => ({ value, label: BODE_MODE_LABELS[value] }));

const DETAILS_LABEL = 'Details';

function SystemSwitch({
  viewId,
  bodeMode,
}: Pick<ReadoutFooterProps, 'viewId' | 'bodeMode'>): ReactNode {
  const changePlotState = useChangePlotState();
  if (viewId !== 'bode' && viewId !== 'closedLoopBode') {
    return (
      <LoopSwitch
        isClosedLoop={isClosedLoopView(viewId)}
        onChange={(isClosedLoop) => changePlotState({ isClosedLoop })}
      />
    );
  }
  return (
    <View style={styles.bodeSwitch}>
      <SegmentedControl
        isDense
        label="What H is"
        options={BODE_MODE_OPTIONS}
        value={bodeMode}
        onChange={(value) => changePlotState({ bodeMode: value })}
      />
    </View>
  );
}

function DetailsLink({
  verdict,
  onShowDetails,
}: Pick<ReadoutFooterProps, 'verdict' | 'onShowDetails'>): ReactNode {
  return (
    <TouchTarget
      aria-label={verdict ? `${verdict.text}. ${DETAILS_LABEL}` : DETAILS_LABEL}
      onPress={onShowDetails}
      style={[styles.link, verdict && styles.verdictLink]}
    >
      {verdict ? (
        <PlotVerdict verdict={verdict} size="small" />
      ) : (
        <AppText size="label" weight="medium" color="accent" isControlLabel>
          {DETAILS_LABEL}
        </AppText>
      )}
      <Icon name="chevron-right" size={18} color="accent" />
    </TouchTarget>
  );
}

/** It compares `verdict` by value, and so skips most frames of a slider drag. */
export const ReadoutFooter = memo(function ReadoutFooter({
  viewId,
  bodeMode,
  verdict,
  verdictPosition,
  onShowDetails,
}: ReadoutFooterProps): ReactNode {
  const hasSwitch = viewId !== 'nyquist';
  const verdictLine = verdictPosition === 'line' && (
    <View style={styles.verdictLine}>
      {verdict && <PlotVerdict verdict={verdict} size="large" />}
    </View>
  );
  return (
    <View style={styles.footer}>
      {hasSwitch && verdictLine}
      <View style={styles.row}>
        {hasSwitch ? <SystemSwitch viewId={viewId} bodeMode={bodeMode} /> : verdictLine}
        <DetailsLink
          verdict={verdictPosition === 'link' ? verdict : null}
          onShowDetails={onShowDetails}
        />
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  // The touch targets already leave space around their content.
  footer: { marginVertical: -SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  verdictLine: { minHeight: 34, flexShrink: 1, justifyContent: 'center', paddingLeft: SPACING.sm },
  bodeSwitch: { flexGrow: 1, maxWidth: 256 },
  link: { flexDirection: 'row', alignItems: 'center' },
  verdictLink: { width: 108, flexShrink: 1, marginRight: -SPACING.sm },
});
