const light = {
  screen: '#F4F7FB',
  card: '#FFFFFF',
  divider: '#D9E2EC',
  outline: '#7C8BA1',
  scrim: '#0B1626A6',
  transparent: '#00000000',
  cardShadow: '0 4px 14px #173B6C0F',
  floatingShadow: '0 8px 20px #0B162633',

  text: '#1E293B',
  secondaryText: '#566579',
  link: '#173B6C',
  accent: '#A84D05',
  accentTint: '#FFF3E6',

  brand: '#173B6C',
  brandTint: '#EAF1FB',
  selectedSegment: '#FFFFFF',
  onBrand: '#FFFFFF',
  secondaryOnBrand: '#D5E1F3',
  accentOnBrand: '#FFB265',
  controlOnBrand: '#37578A',

  action: '#F28C28',
  onAction: '#10233F',
  disabled: '#D9E2EC',
  onDisabled: '#4D5B6E',

  success: '#146948',
  successTint: '#E7F7EF',
  warning: '#7A6118',
  warningTint: '#FFF8E5',
  danger: '#A03333',
  dangerTint: '#FDECEC',

  barApproved: '#173B6C',
  barPending: '#C79A1E',
  barClosed: '#B4C0CF',
  laneClosed: '#CDD6E2',
  barSelection: '#F28C28D9',
};

const dark = {
  ...light,
  screen: '#0B1626',
  card: '#14233A',
  divider: '#263A57',
  scrim: '#000000B3',
  cardShadow: '0 4px 14px #00000033',
  floatingShadow: '0 8px 20px #00000066',

  text: '#E8EEF7',
  secondaryText: '#A3B3C9',
  link: '#B9D0F2',
  accent: '#FFB265',
  accentTint: '#3B2812',

  brand: '#1C4178',
  brandTint: '#1C3152',
  selectedSegment: '#2E4E7E',

  disabled: '#263A57',
  onDisabled: '#A3B3C9',

  success: '#6FD8A8',
  successTint: '#123528',
  warning: '#EBCF7A',
  warningTint: '#352D14',
  danger: '#F5A3A3',
  dangerTint: '#3F1D22',

  barApproved: '#8FB4EC',
  barPending: '#EBCF7A',
  barClosed: '#4A5A72',
  laneClosed: '#3D4A5E',
};

export const palettes = { light, dark };

/** The palette keys that tags, notices and icon tiles pair as foreground and background. */
export const tones = {
  brand: { foreground: 'link', background: 'brandTint' },
  neutral: { foreground: 'secondaryText', background: 'brandTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
