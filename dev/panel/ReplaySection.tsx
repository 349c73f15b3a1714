import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { SectionLabel } from '@ui/components/SectionLabel';
import { TextField } from '@ui/components/TextField';

import { saveReplayFile } from '../standIns/location/replayFile';
import { GPS_SIGNALS, MAX_REPLAY_SPEED, REPLAY_TRACKS } from '../standIns/location/settings';
import { SettingChoice, type PanelProps } from './SettingChoice';

const REPLAY_SPEEDS = [1, 5, 20, 60, MAX_REPLAY_SPEED];

function TrackFileButton({ devSettings }: PanelProps): ReactNode {
  const fileName = useStore(devSettings, (settings) => settings.replayFileName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    setErrorMessage(null);
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset) {
      const response = await fetch(asset.uri);
      await saveReplayFile(new Uint8Array(await response.arrayBuffer()));
      devSettings.setState({ replayTrack: 'file', replayFileName: asset.name });
    }
  }

  return (
    <>
      <Button
        label={fileName ?? 'Choose a track file'}
        icon="file-outline"
        variant="outlined"
        onPress={() => chooseFile().catch((error: unknown) => setErrorMessage(String(error)))}
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
    </>
  );
}

function PositionField({ devSettings }: PanelProps): ReactNode {
  const { position } = devSettings.getState();
  const [text, setText] = useState(`${position.lat}, ${position.lon}`);
  const [lat = NaN, lon = NaN, ...extraValues] = text.split(',').map(parseFloat);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && extraValues.length === 0;
  return (
    <TextField
      label="Position"
      hint="Press Enter to move the skier."
      error={isValid ? undefined : 'Enter latitude and longitude, such as 46.30, 14.53.'}
      keyboardType="numbers-and-punctuation"
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => isValid && devSettings.setState({ position: { lat, lon } })}
    />
  );
}

export function ReplaySection(props: PanelProps): ReactNode {
  const hasFile = useStore(props.devSettings, (settings) => settings.replayFileName !== null);
  const tracks = REPLAY_TRACKS.filter((track) => track !== 'file' || hasFile);
  return (
    <>
      <SectionLabel>Replay</SectionLabel>
      <SettingChoice {...props} label="Track" settingKey="replayTrack" values={tracks} />
      <TrackFileButton {...props} />
      <SettingChoice
        {...props}
        label="Replay speed"
        settingKey="replaySpeed"
        values={REPLAY_SPEEDS}
        formatValue={(speed) => `${speed}×`}
      />
      <SettingChoice {...props} label="GPS signal" settingKey="gpsSignal" values={GPS_SIGNALS} />
      <PositionField {...props} />
    </>
  );
}
