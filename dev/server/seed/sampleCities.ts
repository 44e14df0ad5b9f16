/** The clubs and their phone numbers are invented. */
export interface SampleCity {
  name: string;
  country: keyof typeof SAMPLE_PRICES;
  timeZone: string;
  /** Two digits complete it. */
  phonePrefix: string;
  clubs: [name: string, street: string, latitude: number, longitude: number][];
}

/** `buyInUnit` is a small buy-in, in minor units of `currency`. */
export const SAMPLE_PRICES = {
  AR: {currency: 'ARS', buyInUnit: 2_000_000},
  AU: {currency: 'AUD', buyInUnit: 4000},
  BR: {currency: 'BRL', buyInUnit: 10_000},
  CL: {currency: 'CLP', buyInUnit: 20_000},
  ES: {currency: 'EUR', buyInUnit: 2500},
  FR: {currency: 'EUR', buyInUnit: 3000},
  GB: {currency: 'GBP', buyInUnit: 2500},
  MX: {currency: 'MXN', buyInUnit: 40_000},
  PT: {currency: 'EUR', buyInUnit: 2000},
  US: {currency: 'USD', buyInUnit: 4000},
  UY: {currency: 'UYU', buyInUnit: 80_000},
};

export const SAMPLE_CITIES: SampleCity[] = [
  {
    name: 'Buenos Aires',
    country: 'AR',
    timeZone: 'America/Argentina/Buenos_Aires',
    phonePrefix: '+5411555502',
    clubs: [
      ['Club del Obelisco', 'Av. Corrientes 1240', -34.6039, -58.3846],
      ['La Ciega Grande', 'Av. Corrientes 1240', -34.6039, -58.3846],
      ['Reina de Recoleta', 'Junín 1680', -34.5897, -58.3945],
      ['Palermo All-In', 'Thames 1810', -34.5858, -58.4278],
      ['El Farol de Boedo', 'Av. Boedo 870', -34.6243, -58.4163],
      ['Belgrano Card House', 'Av. Cabildo 2040', -34.5629, -58.4562],
      ['Caballito de Bastos', 'Av. Rivadavia 5200', -34.6192, -58.4389],
      ['Abasto Poker Social', 'Agüero 620', -34.6022, -58.4113],
      ['Doble Par', 'Av. Montes de Oca 950', -34.6389, -58.3746],
    ],
  },
  {
    name: 'Córdoba',
    country: 'AR',
    timeZone: 'America/Argentina/Cordoba',
    phonePrefix: '+5435155502',
    clubs: [
      ['La Cañada Póker', 'Belgrano 640', -31.4238, -64.1912],
      ['Naipes del Suquía', 'Av. Colón 1100', -31.4098, -64.1985],
      ['Sierras Club', 'Av. Rafael Núñez 4300', -31.3642, -64.2351],
    ],
  },
  {
    name: 'Rosario',
    country: 'AR',
    timeZone: 'America/Argentina/Cordoba',
    phonePrefix: '+5434155502',
    clubs: [
      ['Paraná Poker Club', 'Bv. Oroño 720', -32.9436, -60.6532],
      ["Pichincha Hold'em", 'Jujuy 2840', -32.9331, -60.6596],
    ],
  },
  {
    name: 'Mendoza',
    country: 'AR',
    timeZone: 'America/Argentina/Mendoza',
    phonePrefix: '+5426155502',
    clubs: [['Malbec & Ases', 'Arístides Villanueva 380', -32.8916, -68.8556]],
  },
  {
    name: 'Mar del Plata',
    country: 'AR',
    timeZone: 'America/Argentina/Buenos_Aires',
    phonePrefix: '+5422355502',
    clubs: [['La Rambla Naipes', 'Av. Independencia 2900', -38.0052, -57.5601]],
  },
  {
    name: 'Salta',
    country: 'AR',
    timeZone: 'America/Argentina/Salta',
    phonePrefix: '+5438755502',
    clubs: [['As del Norte', 'Balcarce 840', -24.7795, -65.4113]],
  },
  {
    name: 'Bariloche',
    country: 'AR',
    timeZone: 'America/Argentina/Salta',
    phonePrefix: '+5429455502',
    clubs: [['Refugio Poker', 'Elordi 520', -41.1391, -71.2952]],
  },
  {
    name: 'Montevideo',
    country: 'UY',
    timeZone: 'America/Montevideo',
    phonePrefix: '+598255502',
    clubs: [
      ['Ciudad Vieja Póker', 'Sarandí 540', -34.9073, -56.2031],
      ['Pocitos Card Room', 'Av. Brasil 2700', -34.9089, -56.1551],
    ],
  },
  {
    name: 'Santiago',
    country: 'CL',
    timeZone: 'America/Santiago',
    phonePrefix: '+562255502',
    clubs: [
      ['Mapocho Poker', 'Merced 340', -33.4372, -70.6411],
      ['Escalera Real', 'Av. Providencia 2120', -33.4223, -70.6102],
    ],
  },
  {
    name: 'São Paulo',
    country: 'BR',
    timeZone: 'America/Sao_Paulo',
    phonePrefix: '+5511555502',
    clubs: [
      ['Paulista Poker Clube', 'Av. Paulista 1500', -23.5619, -46.6555],
      ['Vila Madalena Cartas', 'Rua Aspicuelta 420', -23.5568, -46.6897],
      ['Coração de Ouros', 'Rua Tabapuã 900', -23.5834, -46.6781],
      ["Mooca Hold'em", 'Rua da Mooca 2500', -23.5571, -46.5992],
    ],
  },
  {
    name: 'Rio de Janeiro',
    country: 'BR',
    timeZone: 'America/Sao_Paulo',
    phonePrefix: '+5521355502',
    clubs: [
      ['Lapa Royal Flush', 'Rua do Lavradio 120', -22.9112, -43.1829],
      ['Trinca Carioca', 'Rua Conde de Bonfim 400', -22.9251, -43.2341],
    ],
  },
  {
    name: 'Belo Horizonte',
    country: 'BR',
    timeZone: 'America/Sao_Paulo',
    phonePrefix: '+5531355502',
    clubs: [['Savassi Poker', 'Rua Pernambuco 1100', -19.9362, -43.9349]],
  },
  {
    name: 'Porto Alegre',
    country: 'BR',
    timeZone: 'America/Sao_Paulo',
    phonePrefix: '+5551355502',
    clubs: [['Farrapos Card Club', 'Rua Padre Chagas 240', -30.0241, -51.2029]],
  },
  {
    name: 'Ciudad de México',
    country: 'MX',
    timeZone: 'America/Mexico_City',
    phonePrefix: '+5255555502',
    clubs: [
      ['Condesa Póker', 'Av. Tamaulipas 90', 19.4113, -99.1729],
      ['El Comodín', 'Av. Presidente Masaryk 310', 19.4318, -99.1951],
      ['Coyoacán Naipes', 'Francisco Sosa 60', 19.3491, -99.1662],
    ],
  },
  {
    name: 'Guadalajara',
    country: 'MX',
    timeZone: 'America/Mexico_City',
    phonePrefix: '+5233555502',
    clubs: [['Tercia Tapatía', 'Av. Chapultepec Sur 220', 20.6722, -103.3688]],
  },
  {
    name: 'Las Vegas',
    country: 'US',
    timeZone: 'America/Los_Angeles',
    phonePrefix: '+170255501',
    clubs: [
      ['Neon Nuts Card Club', '1200 S Main St', 36.1566, -115.1535],
      ['Desert Wheel', '4100 Paradise Rd', 36.1136, -115.1526],
      ['Silver Kicker', '5200 Spring Mountain Rd', 36.1265, -115.2118],
    ],
  },
  {
    name: 'New York',
    country: 'US',
    timeZone: 'America/New_York',
    phonePrefix: '+121255501',
    clubs: [
      ['Broadway Straight', '140 W 26th St', 40.7453, -73.9927],
      ['Brooklyn Button', '310 Grand St, Brooklyn', 40.7127, -73.9568],
    ],
  },
  {
    name: 'Austin',
    country: 'US',
    timeZone: 'America/Chicago',
    phonePrefix: '+151255501',
    clubs: [['Lone Ace Social', '1100 E 6th St', 30.2649, -97.7312]],
  },
  {
    name: 'Miami',
    country: 'US',
    timeZone: 'America/New_York',
    phonePrefix: '+130555501',
    clubs: [['Calle Ocho Cards', '1600 SW 8th St', 25.7654, -80.2207]],
  },
  {
    name: 'Madrid',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    phonePrefix: '+349155502',
    clubs: [
      ['Círculo de Picas', 'Gran Vía 42', 40.4206, -3.7052],
      ['Chamberí Póker', 'Calle de Ponzano 30', 40.4402, -3.6991],
      ['El Río Castizo', 'Calle de Ibiza 20', 40.4183, -3.6758],
    ],
  },
  {
    name: 'Barcelona',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    phonePrefix: '+349355502',
    clubs: [
      ['Gràcia Poker Club', 'Carrer de Verdi 40', 41.4041, 2.1568],
      ['Eixample Full House', "Carrer d'Aribau 90", 41.3903, 2.1573],
    ],
  },
  {
    name: 'Valencia',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    phonePrefix: '+349655502',
    clubs: [["Turia Hold'em", 'Carrer de Sueca 30', 39.4622, -0.3755]],
  },
  {
    name: 'Sevilla',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    phonePrefix: '+349555502',
    clubs: [['Triana Naipes', 'Calle San Jacinto 50', 37.3838, -6.0057]],
  },
  {
    name: 'Lisboa',
    country: 'PT',
    timeZone: 'Europe/Lisbon',
    phonePrefix: '+3512155502',
    clubs: [
      ['Sete Colinas Poker', 'Av. da Liberdade 120', 38.7192, -9.1438],
      ['Dama de Copas', 'Av. de Roma 40', 38.7452, -9.1392],
    ],
  },
  {
    name: 'Porto',
    country: 'PT',
    timeZone: 'Europe/Lisbon',
    phonePrefix: '+3512255502',
    clubs: [['Douro Card Room', 'Rua de Cedofeita 200', 41.1512, -8.6172]],
  },
  {
    name: 'London',
    country: 'GB',
    timeZone: 'Europe/London',
    phonePrefix: '+4420794602',
    clubs: [
      ["The Dealer's Arms", '28 Dean Street', 51.5139, -0.1325],
      ['Shoreditch Showdown', '90 Curtain Road', 51.5257, -0.0804],
    ],
  },
  {
    name: 'Manchester',
    country: 'GB',
    timeZone: 'Europe/London',
    phonePrefix: '+4416149602',
    clubs: [['Northern Flop', '40 Thomas Street', 53.4841, -2.2365]],
  },
  {
    name: 'Paris',
    country: 'FR',
    timeZone: 'Europe/Paris',
    phonePrefix: '+331990002',
    clubs: [
      ['Cercle du Trèfle', '30 rue Oberkampf', 48.8639, 2.3701],
      ['La Quinte', '18 rue de la Gaîté', 48.8399, 2.3236],
    ],
  },
  {
    name: 'Sydney',
    country: 'AU',
    timeZone: 'Australia/Sydney',
    phonePrefix: '+612555002',
    clubs: [['Harbour Rounders', '300 Crown Street', -33.8812, 151.2149]],
  },
];
