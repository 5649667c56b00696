// Colour values. Components read the role tokens in themes.js instead.

export const PAPER = {
  50: '#fffefb',
  100: '#f7f7f4',
  150: '#f6ecd9',
  200: '#f1ebe0',
  250: '#eee2d5',
  300: '#e9e4da',
  400: '#d6cfc3'
}

export const INK = {
  200: '#b3a792',
  300: '#aaa194',
  400: '#8f877b',
  500: '#776e61',
  600: '#665f58',
  700: '#3d362d',
  750: '#29241e',
  780: '#241f19',
  800: '#23211d',
  850: '#1f1a15',
  880: '#16110d',
  900: '#14110e',
  950: '#070504'
}

export const VERMILION = { 500: '#ff492f', 950: '#160d09' }

export const AMBER = { 100: '#fbeecb', 400: '#ffb829', 700: '#8a5d00', 900: '#33270c' }

export const RED = { 300: '#ff8a7a', 700: '#b92f26' }

export const BLACK_ALPHA = { 10: '#0000001a', 25: '#00000040', 60: '#00000099' }

export const WHITE_ALPHA = { 12: '#ffffff1f' }
