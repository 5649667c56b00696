// Column names in English, Spanish, Portuguese, French and German. Matching ignores case, accents,
// punctuation, connecting words ("de la") and the order of a two-word name. When several columns
// match one field, the earlier name wins.

const PRESSING_YEAR_NAMES = [
  'pressing year', 'year pressed', 'press year', 'pressing date', 'reissue year', 'edition year',
  'año de edición', 'ano da edição', 'ano da prensagem', 'année de pressage', 'pressjahr'
]

const RELEASE_YEAR_NAMES = [
  'release year', 'year released', 'released', 'release date', 'date released', 'year', 'yr',
  'año de lanzamiento', 'año de publicación', 'fecha de lanzamiento', 'lanzamiento', 'año', 'anio',
  'ano de lançamento', 'data de lançamento', 'lançamento',
  'année de sortie', 'année de parution', 'date de sortie', 'sortie', 'année',
  'erscheinungsjahr', 'veröffentlichungsjahr', 'erscheinungsdatum', 'veröffentlicht', 'jahr'
]

const ORIGINAL_YEAR_NAMES = [
  'original release year', 'original release date', 'original release', 'original year',
  'recording year', 'recording date', 'año original', 'année originale', 'aufnahmejahr'
]

export const HEADER_NAMES = {
  title: [
    'album title', 'release title', 'record title', 'title', 'album name', 'record name',
    'release name', 'título del álbum', 'título del disco', 'título', 'nombre del álbum',
    'nombre del disco', 'nome do álbum', 'nome do disco', "titre de l'album", "nom de l'album",
    'titre', 'albumtitel', 'titel', 'album', 'albums', 'record', 'release', 'disco', 'disque',
    'platte', 'name', 'nombre', 'nome', 'nom'
  ],
  artist: [
    'album artist', 'artist', 'artists', 'artist name', 'artist/band', 'artist/group', 'band name',
    'artista', 'artistas', 'artista/banda', 'nombre del artista', 'nome do artista', 'intérprete',
    'artiste', 'artistes', "nom de l'artiste", 'künstler', 'künstlerin', 'interpret', 'interpreten',
    'performer', 'band', 'banda', 'group', 'grupo', 'groupe', 'gruppe', 'singer', 'cantante',
    'cantor', 'chanteur', 'author', 'autor', 'auteur', 'composer'
  ],
  year: [...PRESSING_YEAR_NAMES, ...RELEASE_YEAR_NAMES, ...ORIGINAL_YEAR_NAMES],
  label: [
    'label', 'labels', 'record label', 'label name', 'record company', 'publisher',
    'sello', 'sello discográfico', 'discográfica', 'disquera', 'gravadora', 'selo', 'editora',
    'maison de disques', 'éditeur', 'plattenfirma', 'plattenlabel'
  ],
  catalogNumber: [
    'catalog number', 'catalogue number', 'catalog no', 'catalogue no', 'catalog num', 'cat no',
    'cat number', 'cat num', 'cat nr', 'catalog', 'catalogue', 'cat', 'label number',
    'número de catálogo', 'nº de catálogo', 'n° de catálogo', 'catálogo', 'referencia',
    'numéro de catalogue', 'n° de catalogue', 'référence', 'katalognummer', 'katalog-nr', 'kat-nr',
    'bestellnummer'
  ],
  barcode: [
    'barcode', 'upc', 'ean', 'ean-13', 'upc/ean', 'gtin', 'código de barras', 'code-barres',
    'code-barre', 'strichcode'
  ],
  matrix: [
    'matrix', 'matrix number', 'matrix no', 'matrix/runout', 'runout', 'deadwax', 'matriz',
    'matrice', 'matrixnummer', 'matrize'
  ],
  mediaGrade: [
    'collection media condition', 'media condition', 'media grade', 'vinyl condition',
    'vinyl grade', 'record condition', 'record grade', 'disc condition', 'disc grade',
    'estado del disco', 'estado del vinilo', 'estado do vinil', 'estado da mídia', 'état du disque',
    'état du vinyle', 'zustand der platte', 'zustand medium', 'zustand vinyl', 'plattenzustand',
    'condition', 'grade', 'grading', 'estado', 'condición', 'condição', 'conservação', 'état',
    'zustand'
  ],
  sleeveGrade: [
    'collection sleeve condition', 'package/sleeve condition', 'sleeve condition', 'sleeve grade',
    'cover condition', 'cover grade', 'jacket condition', 'jacket grade', 'estado de la funda',
    'estado de la portada', 'estado de la carátula', 'estado de la tapa', 'estado da capa',
    'état de la pochette', 'zustand der hülle', 'zustand cover', 'hüllenzustand'
  ],
  format: ['format', 'formats', 'format note', 'media type', 'formato', 'tonträger'],
  minutesPerPlay: [
    'minutes per play', 'length', 'total length', 'duration', 'running time', 'runtime',
    'playing time', 'total time', 'minutes', 'duración', 'duração', 'durée', 'spieldauer',
    'spielzeit', 'laufzeit', 'dauer', 'länge'
  ],
  location: [
    'location', 'collection location', 'storage location', 'collection folder', 'storage device',
    'storage', 'folder', 'shelf', 'crate', 'ubicación', 'estante', 'localização', 'prateleira',
    'emplacement', 'rangement', 'standort', 'lagerort', 'regal'
  ],
  notes: [
    'collection notes', 'notes', 'note', 'comments', 'comment', 'remarks', 'notas', 'comentarios',
    'observaciones', 'observações', 'observação', 'obs', 'commentaires', 'commentaire', 'remarques',
    'notizen', 'notiz', 'bemerkungen', 'bemerkung', 'anmerkungen', 'kommentar'
  ],
  targetPrice: [
    'target price', 'max price', 'maximum price', 'budget', 'precio objetivo', 'precio máximo',
    'preço alvo', 'preço máximo', 'prix cible', 'prix max', 'zielpreis', 'höchstpreis', 'price',
    'precio', 'preço', 'prix', 'preis'
  ],
  currency: ['currency', 'moneda', 'moeda', 'devise', 'währung'],
  createdAt: [
    'created at', 'date added', 'added', 'added on', 'added at', 'fecha de alta', 'añadido',
    'adicionado em', 'data de cadastro', "date d'ajout", 'ajouté le', 'hinzugefügt',
    'hinzugefügt am'
  ],
  musicbrainzReleaseId: ['musicbrainz release id']
}

/** Names that match a field only when the cells do too: "Cover" may hold grades or image links. */
export const AMBIGUOUS_HEADER_NAMES = {
  mediaGrade: [
    'media', 'vinyl', 'record', 'disc', 'disco', 'vinilo', 'vinil', 'mídia', 'disque', 'vinyle',
    'platte', 'medium'
  ],
  sleeveGrade: [
    'sleeve', 'cover', 'jacket', 'funda', 'portada', 'carátula', 'tapa', 'capa', 'pochette', 'hülle'
  ],
  format: ['media', 'medium', 'type', 'size', 'tipo', 'soporte', 'mídia', 'support', 'typ'],
  year: ['release', 'pressing', 'date', 'fecha', 'data', 'datum']
}
