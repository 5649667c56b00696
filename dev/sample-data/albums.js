// Real albums for the preview. Playing times are approximate.

const ALBUM_ROWS = [
  ['Kind of Blue', 'Miles Davis', 1959, 'Columbia', 'CL 1355', 46],
  ['Journey in Satchidananda', 'Alice Coltrane', 1971, 'Impulse!', 'AS-9203', 37],
  ['Homogenic', 'Björk', 1997, 'One Little Indian', 'TPLP71', 44],
  ['Pink Moon', 'Nick Drake', 1972, 'Island', 'ILPS 9184', 28],
  ['Dummy', 'Portishead', 1994, 'Go! Beat', '828 522-1', 45],
  ['In Rainbows', 'Radiohead', 2007, 'XL Recordings', 'XLLP 324', 43],
  ['Aja', 'Steely Dan', 1977, 'ABC Records', 'AB-1006', 40],
  ['Remain in Light', 'Talking Heads', 1980, 'Sire', 'SRK 6095', 40],
  ['Hounds of Love', 'Kate Bush', 1985, 'EMI', 'KAB 1', 47],
  ['Blue Lines', 'Massive Attack', 1991, 'Wild Bunch', 'WBRLP 1', 45],
  ['A Love Supreme', 'John Coltrane', 1965, 'Impulse!', 'AS-77', 33],
  ['Rumours', 'Fleetwood Mac', 1977, 'Warner Bros.', 'BSK 3010', 39],
  ['Abbey Road', 'The Beatles', 1969, 'Apple', 'PCS 7088', 47],
  ["What's Going On", 'Marvin Gaye', 1971, 'Tamla', 'TS 310', 36],
  ['Unknown Pleasures', 'Joy Division', 1979, 'Factory', 'FACT 10', 39],
  ['Horses', 'Patti Smith', 1975, 'Arista', 'AL 4066', 43],
  ['Low', 'David Bowie', 1977, 'RCA Victor', 'PL 12030', 39],
  ['Pastel Blues', 'Nina Simone', 1965, 'Philips', 'PHS 600-187', 35],
  ['Blue', 'Joni Mitchell', 1971, 'Reprise', 'MS 2038', 36],
  ['Marquee Moon', 'Television', 1977, 'Elektra', '7E-1098', 46],
  ['Innervisions', 'Stevie Wonder', 1973, 'Tamla', 'T 326L', 44],
  ['Head Hunters', 'Herbie Hancock', 1973, 'Columbia', 'KC 32731', 42],
  ['Heaven or Las Vegas', 'Cocteau Twins', 1990, '4AD', 'CAD 0012', 38],
  ['Pet Sounds', 'The Beach Boys', 1966, 'Capitol', 'T 2458', 36],
  ['The Dark Side of the Moon', 'Pink Floyd', 1973, 'Harvest', 'SHVL 804', 43],
  [
    'Lift Your Skinny Fists Like Antennas to Heaven',
    'Godspeed You! Black Emperor',
    2000,
    'Constellation',
    'CST012',
    87
  ],
  ['風街ろまん', 'はっぴいえんど', 1971, 'URC', 'URG-4009', 36],
  ['Ночь', 'Кино', 1988, 'Мелодия', null, 41]
]

export const ALBUMS = ALBUM_ROWS.map(
  ([title, artist, year, label, catalogNumber, minutesPerPlay]) =>
    ({ title, artist, year, label, catalogNumber, minutesPerPlay })
)

export const WANTLIST_ALBUMS = [
  { title: 'Spirit of Eden', artist: 'Talk Talk', formatNote: 'UK first press', targetPrice: 60 },
  { title: 'Promises', artist: 'Floating Points', formatNote: null, targetPrice: 22 },
  { title: 'Tago Mago', artist: 'Can', formatNote: '2×LP, any reissue', targetPrice: 28.5 },
  { title: 'Hejira', artist: 'Joni Mitchell', formatNote: 'Gatefold', targetPrice: 15 },
  { title: 'Moon Safari', artist: 'Air', formatNote: null, targetPrice: null }
]
