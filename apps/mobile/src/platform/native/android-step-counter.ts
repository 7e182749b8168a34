import { requireNativeModule } from 'expo';
import { Pedometer } from 'expo-sensors';
import type { StepCounter, StepSample } from '../step-counter.ts';

/** Implemented in modules/step-counter, because expo-sensors unregisters the sensor in the background. */
type StepCounterModule = {
  startCounting(): Promise<void>;
  takeSamples(): Promise<StepSample[]>;
  stopCounting(): Promise<StepSample[]>;
};

export function createAndroidStepCounter(): StepCounter {
  const nativeModule = requireNativeModule<StepCounterModule>('StepCounter');
  return {
    async startCounting() {
      const permission = await Pedometer.getPermissionsAsync();
      if (permission.granted) await nativeModule.startCounting();
    },
    takeSamples: () => nativeModule.takeSamples(),
    stopCounting: () => nativeModule.stopCounting(),
  };
}
