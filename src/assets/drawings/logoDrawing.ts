/** SVG markup of the logo: a map pin around a hex nut. */
export const LOGO_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="16" fill="#CDF34B"/>
  <path d="M32 55C22 44 15 36 15 27a17 17 0 0 1 34 0c0 9-7 17-17 28Z" fill="#0B2F36"/>
  <path d="M32 17l8.7 5v10L32 37l-8.7-5V22Z" fill="#CDF34B"/>
  <circle cx="32" cy="27" r="4" fill="#0B2F36"/>
</svg>`;
