/* The app's design tokens. No other stylesheet names a colour. */
:root {
  --color-screen: #f4f7fb;
  --color-card: #ffffff;
  --color-divider: #d9e2ec;
  --color-outline: #7c8ba1;
  --color-text: #1e293b;
  --color-secondary-text: #566579;
  --color-link: #173b6c;
  --color-accent: #a84d05;
  --color-accent-tint: #fff3e6;
  --color-brand: #173b6c;
  --color-brand-tint: #eaf1fb;
  --color-brand-selection: #ffffff1a;
  --color-on-brand: #ffffff;
  --color-secondary-on-brand: #d5e1f3;
  --color-accent-on-brand: #ffbd7a;
  --color-action: #f28c28;
  --color-on-action: #10233f;
  --color-disabled: #d9e2ec;
  --color-on-disabled: #4d5b6e;
  --color-success: #146948;
  --color-success-tint: #e7f7ef;
  --color-warning: #7a6118;
  --color-warning-tint: #fff8e5;
  --color-danger: #a03333;
  --color-danger-tint: #fdecec;
  --color-bar-approved: #173b6c;
  --color-on-bar-approved: #ffffff;
  --color-bar-pending: #ecd68d;
  --color-bar-closed: #c5cedb;
  --shadow-card: 0 4px 14px #173b6c0f;

  --space-1: 0.25rem;
  --space-2: 0.5rem;
  --space-3: 0.75rem;
  --space-4: 1rem;
  --space-5: 1.25rem;
  --space-6: 1.5rem;
  --space-8: 2rem;

  --radius-small: 10px;
  --radius-medium: 14px;
  --radius-large: 18px;
  --radius-card: 24px;
  --radius-pill: 999px;

  --control-height: 2.875rem;
  --target-size: 2.75rem;

  --font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, system-ui, sans-serif;
  --font-title: 700 1.875rem / 2.25rem var(--font-family);
  --font-heading: 700 1.25rem / 1.625rem var(--font-family);
  --font-subheading: 700 1.0625rem / 1.375rem var(--font-family);
  --font-body: 400 0.9375rem / 1.3125rem var(--font-family);
  --font-caption: 400 0.8125rem / 1.125rem var(--font-family);
  --font-overline: 700 0.75rem / 1.125rem var(--font-family);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --color-screen: #0b1626;
    --color-card: #14233a;
    --color-divider: #263a57;
    --color-text: #e8eef7;
    --color-secondary-text: #a3b3c9;
    --color-link: #b9d0f2;
    --color-accent: #ffb265;
    --color-accent-tint: #3b2812;
    --color-brand: #1c4178;
    --color-brand-tint: #1c3152;
    --color-disabled: #263a57;
    --color-on-disabled: #a3b3c9;
    --color-success: #6fd8a8;
    --color-success-tint: #123528;
    --color-warning: #ebcf7a;
    --color-warning-tint: #352d14;
    --color-danger: #f5a3a3;
    --color-danger-tint: #3f1d22;
    --color-bar-approved: #8fb4ec;
    --color-on-bar-approved: #10233f;
    --color-bar-pending: #65551f;
    --color-bar-closed: #3d4c64;
    --shadow-card: 0 4px 14px #00000033;
  }
}
