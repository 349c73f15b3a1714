import { useState, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { spacing, touchTargets } from '@ui/tokens';

import { HEALTH_PERMISSIONS } from '../devSettings';
import { SIMULATED_BILLING_OUTCOMES } from '../standIns/billing';
import { ClockSection } from './ClockSection';
import { EventSection } from './EventSection';
import { LocationAccessSection } from './LocationAccessSection';
import { ReplaySection } from './ReplaySection';
import { BOOLEAN_VALUES, SettingChoice, type PanelProps } from './SettingChoice';

/** A phone keeps its own network, health store and share sheet. */
const IS_PREVIEW = Platform.OS === 'web';

function PanelSections(props: PanelProps): ReactNode {
  const isReplayOnPhone = useStore(props.devSettings, (settings) => settings.isReplayOnPhone);
  return (
    <>
      {IS_PREVIEW ? (
        <SettingChoice
          {...props}
          label="Airplane mode"
          settingKey="isAirplaneMode"
          values={BOOLEAN_VALUES}
        />
      ) : (
        <SettingChoice
          {...props}
          label="Replay instead of GPS"
          settingKey="isReplayOnPhone"
          values={BOOLEAN_VALUES}
        />
      )}
      {(IS_PREVIEW || isReplayOnPhone) && (
        <>
          <ReplaySection {...props} />
          <LocationAccessSection {...props} />
        </>
      )}
      <SectionLabel>Other services</SectionLabel>
      <SettingChoice
        {...props}
        label="Purchase outcome"
        settingKey="billingOutcome"
        values={SIMULATED_BILLING_OUTCOMES}
      />
      {IS_PREVIEW && (
        <SettingChoice
          {...props}
          label="Health permission"
          settingKey="healthPermission"
          values={HEALTH_PERMISSIONS}
        />
      )}
      <ClockSection {...props} />
      {IS_PREVIEW && <EventSection {...props} />}
    </>
  );
}

/** A tab within the left margin of the app's screens, which opens the settings of the stand-ins. */
export function DevPanel({ devSettings }: PanelProps): ReactNode {
  const colors = useColors();
  const isVisible = useStore(devSettings, (settings) => settings.isPanelVisible);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      isVisible && (
        <Touchable
          aria-label="Open dev panel"
          hitSlop={spacing.sm}
          onPress={() => setIsOpen(true)}
          style={[styles.tab, { backgroundColor: colors.backdrop }]}
        >
          <Icon name="wrench" size={12} color="onInverse" />
        </Touchable>
      )
    );
  }
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable accessible={false} onPress={closePanel} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="title">
            Dev panel
          </AppText>
          <IconButton icon="close" label="Close dev panel" onPress={closePanel} />
        </Row>
        <ScrollView automaticallyAdjustKeyboardInsets contentContainerStyle={styles.content}>
          <PanelSections devSettings={devSettings} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '24%',
    width: spacing.lg,
    height: touchTargets.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
  // The panel is outside the app's safe-area provider.
  panel: { flex: 1, width: 340, maxWidth: '100%', paddingTop: touchTargets.standard },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: touchTargets.standard },
});
