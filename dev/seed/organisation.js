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

/** `administrators` holds keys of USERS. */
const RESOURCES = {
  boardroom: {
    name: 'Boardroom',
    type: 'Room',
    description: 'Second floor. Seats 12, screen and video call kit.',
    maxBookingMinutes: 120,
    administrators: ['mihai'],
  },
  dacia: {
    name: 'Dacia Spring',
    type: 'Vehicle',
    description: 'Electric, parked in bay 4. Key at reception.',
    maxBookingMinutes: 3 * 24 * 60,
    administrators: ['mihai'],
  },
  projector: {
    name: 'Projector',
    type: 'Equipment',
    description: 'Portable, with HDMI and USB-C cables.',
    maxBookingMinutes: 8 * 60,
    administrators: ['mihai', 'elena'],
  },
  studio: {
    name: 'Recording studio',
    type: 'Room',
    description: 'Soundproofed, with two microphones and a mixer.',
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
    description: 'Ground floor, beside the kitchen. Seats 6, with a whiteboard.',
    maxBookingMinutes: 240,
    administrators: ['elena'],
  },
  van: {
    name: 'Ford Transit Custom delivery van',
    type: 'Vehicle',
    description: 'Three seats and 6 m³ of cargo space. The fuel card is in the glovebox.',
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
  },
};

module.exports = { RESOURCES, USERS };
