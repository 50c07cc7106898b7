const WORKDAYS = [1, 2, 3, 4, 5];

const USERS = {
  ana: { username: 'ana.pop', displayName: 'Ana Pop' },
  radu: { username: 'radu.stan', displayName: 'Radu Stan' },
  ioana: { username: 'ioana.marin', displayName: 'Ioana Marin' },
  stefan: { username: 'stefan.dumitrescu', displayName: 'Ștefan-Alexandru Dumitrescu' },
  mihai: { username: 'mihai.ionescu', displayName: 'Mihai Ionescu', role: 'admin' },
  elena: { username: 'elena.toma', displayName: 'Elena Toma', role: 'admin', isOperator: true },
  // An administrator with no assigned resources, and a member with no activity.
  victor: { username: 'victor.rusu', displayName: 'Victor Rusu', role: 'admin' },
  dana: { username: 'dana.munteanu', displayName: 'Dana Munteanu' },
};

/** `members` holds keys of USERS. */
const GROUPS = {
  engineering: { name: 'Engineering', members: ['radu', 'stefan', 'mihai'] },
  sales: { name: 'Sales', members: ['ana', 'ioana'] },
  laserTrained: { name: 'Laser-trained', members: ['radu', 'stefan', 'elena'] },
};

/** `administrators` holds keys of USERS; `allowedGroups` and `automaticGroups`, keys of GROUPS. */
const RESOURCES = {
  boardroom: {
    name: 'Boardroom',
    type: 'Room',
    description: 'Second floor. Screen and video call kit.',
    location: 'Head office',
    capacity: 12,
    maxBookingMinutes: 120,
    administrators: ['mihai'],
  },
  dacia: {
    name: 'Dacia Spring',
    type: 'Vehicle',
    description: 'Electric, parked in bay 4. Key at reception.',
    location: 'Head office',
    capacity: 4,
    maxBookingMinutes: 3 * 24 * 60,
    administrators: ['mihai'],
  },
  projector: {
    name: 'Projector',
    type: 'Equipment',
    description: 'Portable, with HDMI and USB-C cables.',
    location: 'Head office',
    maxBookingMinutes: 8 * 60,
    administrators: ['mihai', 'elena'],
  },
  studio: {
    name: 'Recording studio',
    type: 'Room',
    description: 'Soundproofed, with two microphones and a mixer.',
    location: 'Workshop',
    capacity: 4,
    icon: 'microphone-outline',
    maxBookingMinutes: 180,
    administrators: ['mihai'],
    openingHours: [
      { weekdays: WORKDAYS, opensAt: '09:00', closesAt: '18:00' },
      { weekdays: [6], opensAt: '10:00', closesAt: '14:00' },
    ],
    bufferMinutes: 15,
    maxAdvanceDays: 30,
    weeklyQuotaMinutes: 360,
  },
  meetingRoom: {
    name: 'Sala de Ședințe',
    type: 'Room',
    description: 'Ground floor, beside the kitchen. With a whiteboard.',
    location: 'Head office',
    capacity: 6,
    allowRelease: true,
    maxBookingMinutes: 240,
    administrators: ['elena'],
  },
  van: {
    name: 'Ford Transit Custom delivery van',
    type: 'Vehicle',
    description: '6 m³ of cargo space. The fuel card is in the glovebox.',
    location: 'Workshop',
    capacity: 3,
    icon: 'van-utility',
    maxBookingMinutes: 7 * 24 * 60,
    administrators: ['elena'],
    bufferMinutes: 30,
  },
  camera: {
    name: 'Camera kit',
    type: 'Equipment',
    maxBookingMinutes: 2 * 24 * 60,
    administrators: ['elena'],
    maxAdvanceDays: 60,
    location: 'Head office',
    icon: 'camera-outline',
  },
  phoneBooth: {
    name: 'Phone booth',
    type: 'Room',
    description: 'First floor, by the stairs. For calls.',
    location: 'Head office',
    capacity: 1,
    icon: 'phone-outline',
    maxBookingMinutes: 120,
    administrators: ['mihai'],
    approval: 'automatic',
    checkInMinutes: 15,
  },
  laserCutter: {
    name: 'Laser cutter',
    type: 'Equipment',
    description: '60 W, 600 × 400 mm. Wood and acrylic only.',
    location: 'Workshop',
    icon: 'tools',
    maxBookingMinutes: 180,
    administrators: ['elena'],
    openingHours: [{ opensAt: '09:00', closesAt: '19:00' }],
    allowedGroups: ['laserTrained'],
    automaticGroups: ['engineering'],
  },
};

module.exports = { GROUPS, RESOURCES, USERS };
