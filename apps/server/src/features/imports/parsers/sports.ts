import { ACTIVITY_TYPES, type ActivityType } from '@streetglow/core/activity';

// The patterns match device identifiers ("trail_running", "Biking") and type names in the languages of Strava's
// export, in lower case and without accents. The numbers are the codes in Strava's older GPX files.
const TYPE_PATTERNS: Record<ActivityType, RegExp> = {
  run: /^9$|run|jogg|treadmill|lauf|course|^trail$|carrera|correr|corrida|corsa|hardlo|бег|lari|ラン|跑/u,
  walk: /^(4|10)$|walk|hik|trek|mountaineer|spazier|gehen|wander|wandel|marche|randonnee|camin|cammin|senderismo|escursion|trilha|ходьба|хаикинг|поход|jalan|ウォー|ハイ[クキ]|步|走|健行/u,
  ride: /^1$|ride|cycl|bik|mtb|radfahr|fahrrad|velo|vtt|bici|ciclis|pedal|fiets|вело|заезд|sepeda|ライド|サイクリング|骑|騎/u,
};
const OTHER_SPORT_PATTERN =
  /swim|schwimm|nata[tc]|nuot|zwem|ski|esqui|\bsci\b|langlauf|eislauf|snow|skat|patin|rowing|ruder|aviron|kayak|kajak|cano|paddl|surf|sail|golf|yoga|weight|strength|workout|elliptical|climb|horse|motor|driving|flying|tennis|soccer|ball\b|squash|badminton|padel|crossfit|pilates|hiit|cardio|stair|boxing|dance|diving/u;
const VIRTUAL_SPORT_PATTERN = /virtu|виртуал|バーチャル|虚拟|虛擬/u;

const MAX_WALK_METERS_PER_SECOND = 1.8;
const MAX_RUN_METERS_PER_SECOND = 4.5;

type Sport = {
  /** Null when the name is unknown or names another sport. */
  type: ActivityType | null;
  isOtherSport: boolean;
  /** A trainer app's activity, whose positions are simulated. */
  isVirtual: boolean;
};

export function classifySport(sportName: string | null): Sport {
  const name = (sportName ?? '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .trim()
    .toLowerCase();
  const isOtherSport = OTHER_SPORT_PATTERN.test(name);
  // Rides take precedence, because "vélo de course" also contains a word for a run.
  const type = ACTIVITY_TYPES.findLast((candidate) => TYPE_PATTERNS[candidate].test(name)) ?? null;
  return { type: isOtherSport ? null : type, isOtherSport, isVirtual: VIRTUAL_SPORT_PATTERN.test(name) };
}

export function inferActivityType(meanMetersPerSecond: number): ActivityType {
  if (meanMetersPerSecond <= MAX_WALK_METERS_PER_SECOND) return 'walk';
  return meanMetersPerSecond <= MAX_RUN_METERS_PER_SECOND ? 'run' : 'ride';
}
