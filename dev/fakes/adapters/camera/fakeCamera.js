import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import { createFakePermission } from '../fakePermission';
import { getScenePhoto } from './scenePhoto';

function FakeViewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => getScenePhoto() }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <Image aria-hidden source={{ uri: getScenePhoto().uri }} style={StyleSheet.absoluteFill} />;
}

export function createFakeCamera() {
  return { ...createFakePermission(), Viewfinder: FakeViewfinder };
}
