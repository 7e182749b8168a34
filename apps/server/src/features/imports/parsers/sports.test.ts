import { describe, expect, it } from 'vitest';
import { classifySport } from './sports.ts';

describe('classifySport', () => {
  it.each(['Run', 'running trail', 'Lauf', 'Course à pied', 'Бег', 'ランニング', '9'])(
    'reads %s as a run',
    (sportName) => {
      expect(classifySport(sportName).type).toBe('run');
    },
  );

  it.each(['Hike', 'walking generic', 'Wanderung', 'Randonnée', 'Caminhada', 'Хайкинг'])(
    'reads %s as a walk',
    (sportName) => {
      expect(classifySport(sportName).type).toBe('walk');
    },
  );

  it.each(['E-Bike Ride', 'mountain biking', 'Radfahrt', 'Vélo', 'Vélo de course', 'Bici da corsa'])(
    'reads %s as a ride',
    (sportName) => {
      expect(classifySport(sportName).type).toBe('ride');
    },
  );

  it.each([
    'Swim',
    'cross_country_skiing',
    'Skilanglauf',
    'motorcycling',
    'Tennis',
    'Fußball',
    'training cardio_training',
  ])('reads %s as another sport', (sportName) => {
    expect(classifySport(sportName)).toMatchObject({ type: null, isOtherSport: true });
  });

  it.each([null, 'unknown', 'Other', 'generic generic'])('leaves %s unclassified', (sportName) => {
    expect(classifySport(sportName)).toMatchObject({ type: null, isOtherSport: false });
  });
});
