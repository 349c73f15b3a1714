import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { useAction, type Action } from '@features/common/useAction';
import { Button } from '@ui/components/Button';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';

import { HoldToStopButton } from './HoldToStopButton';
import { useRecordingStore } from './useRecordingStore';
import { useStartRecording } from './useStartRecording';

interface RecordingControlsProps {
  isRecording: boolean;
  stopAction: Action<[]>;
}

/** Below the sheet, so that Pause and Stop are on the screen at any text size. */
export function RecordingControls({ isRecording, stopAction }: RecordingControlsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { device } = useServices();
  const { pauseRecording } = useRecordingStore();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const resumeFlow = useStartRecording();
  const pauseAction = useAction(async () => {
    await pauseRecording();
    await device.playHaptic('impact');
  });

  return (
    <Row
      gap="md"
      align="stretch"
      style={[
        styles.controls,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Column fill>
        <Button
          label={t(isRecording ? 'recording.pause' : 'recording.resume')}
          icon={isRecording ? 'pause' : 'play'}
          variant={isRecording ? 'primary' : 'accent'}
          size="glove"
          isLoading={resumeFlow.isPending}
          disabled={stopAction.isPending}
          onPress={isRecording ? pauseAction.run : resumeFlow.requestStart}
          style={styles.button}
        />
      </Column>
      <HoldToStopButton
        isLoading={stopAction.isPending}
        onTap={() => setIsConfirmingStop(true)}
        onHold={stopAction.run}
      />
      {resumeFlow.dialog}
      {isConfirmingStop && (
        <ConfirmDialog
          icon="flag-checkered"
          title={t('recording.stopDialog.title')}
          message={t('recording.stopDialog.message')}
          confirmLabel={t('recording.stopDialog.confirm')}
          onConfirm={stopAction.run}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  button: { flexGrow: 1 },
});
