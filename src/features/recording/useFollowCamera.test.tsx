import { act, renderHook } from '@testing-library/react-native';

import { buildArea } from '@test/factories/areas';

import { useFollowCamera } from './useFollowCamera';

const POSITION = { lat: 46, lon: 14 };

test('shows the fallback bounds while the position is unknown', () => {
  const { bbox } = buildArea();

  const { result } = renderHook(() => useFollowCamera(null, bbox));

  expect(result.current.cameraTarget).toEqual({ bounds: bbox });
});

test('has no target after a gesture', () => {
  const { result } = renderHook(() => useFollowCamera(POSITION));

  act(() => result.current.stopFollowing());

  expect(result.current.cameraTarget).toBeNull();
});

test('recentering creates a new target for an unchanged position', () => {
  const { result } = renderHook(() => useFollowCamera(POSITION));
  const initialTarget = result.current.cameraTarget;
  act(() => result.current.stopFollowing());

  act(() => result.current.startFollowing());

  expect(result.current.cameraTarget).toEqual(initialTarget);
  expect(result.current.cameraTarget).not.toBe(initialTarget);
});
