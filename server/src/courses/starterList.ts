type StarterCourse = [name: string, town: string, lat: number, lng: number];

interface StarterRegion {
  country: string;
  region: string | null;
  courses: StarterCourse[];
}

/**
 * Well-known eighteen-hole courses that every server starts with. Positions are approximate, and there are no cards.
 * A course's id follows from its name, so changing a name here adds a second course.
 */
export const STARTER_LIST: StarterRegion[] = [
  {
    country: 'GB',
    region: 'Scotland',
    courses: [
      ['St Andrews Old Course', 'St Andrews', 56.35, -2.81],
      ['St Andrews New Course', 'St Andrews', 56.35, -2.82],
      ['St Andrews Jubilee Course', 'St Andrews', 56.36, -2.81],
      ['St Andrews Castle Course', 'St Andrews', 56.33, -2.75],
      ['Kingsbarns Golf Links', 'Kingsbarns', 56.3, -2.65],
      ['Carnoustie Championship Course', 'Carnoustie', 56.5, -2.72],
      ['Muirfield', 'Gullane', 56.04, -2.82],
      ['North Berwick Golf Club', 'North Berwick', 56.06, -2.74],
      ['Gullane No. 1', 'Gullane', 56.03, -2.84],
      ['Dunbar Golf Club', 'Dunbar', 56.0, -2.49],
      ['Royal Troon Golf Club', 'Troon', 55.53, -4.65],
      ['Prestwick Golf Club', 'Prestwick', 55.5, -4.62],
      ['Western Gailes Golf Club', 'Irvine', 55.59, -4.67],
      ['Turnberry Ailsa Course', 'Turnberry', 55.32, -4.83],
      ['Royal Dornoch Golf Club', 'Dornoch', 57.88, -4.02],
      ['Brora Golf Club', 'Brora', 58.02, -3.84],
      ['Nairn Golf Club', 'Nairn', 57.59, -3.9],
      ['Castle Stuart Golf Links', 'Inverness', 57.53, -4.11],
      ['Cruden Bay Golf Club', 'Cruden Bay', 57.41, -1.86],
      ['Royal Aberdeen Golf Club', 'Aberdeen', 57.18, -2.08],
      ["Gleneagles King's Course", 'Auchterarder', 56.28, -3.75],
      ['Loch Lomond Golf Club', 'Luss', 56.06, -4.64],
      ['Machrihanish Golf Club', 'Machrihanish', 55.43, -5.72],
    ],
  },
  {
    country: 'GB',
    region: 'England',
    courses: [
      ['Royal Birkdale Golf Club', 'Southport', 53.62, -3.03],
      ['Hillside Golf Club', 'Southport', 53.62, -3.03],
      ['Formby Golf Club', 'Formby', 53.57, -3.08],
      ['Royal Liverpool Golf Club', 'Hoylake', 53.38, -3.19],
      ['Royal Lytham & St Annes Golf Club', 'Lytham St Annes', 53.75, -3.01],
      ["Royal St George's Golf Club", 'Sandwich', 51.27, 1.37],
      ['Royal Cinque Ports Golf Club', 'Deal', 51.25, 1.4],
      ["Prince's Golf Club", 'Sandwich', 51.29, 1.37],
      ['Rye Golf Club', 'Camber', 50.94, 0.77],
      ['Sunningdale Old Course', 'Sunningdale', 51.39, -0.63],
      ['Wentworth West Course', 'Virginia Water', 51.4, -0.59],
      ['Walton Heath Old Course', 'Walton on the Hill', 51.28, -0.24],
      ['Swinley Forest Golf Club', 'Ascot', 51.39, -0.68],
      ["St George's Hill Golf Club", 'Weybridge', 51.35, -0.44],
      ['Woodhall Spa Hotchkin Course', 'Woodhall Spa', 53.16, -0.2],
      ['Ganton Golf Club', 'Ganton', 54.19, -0.49],
      ['Alwoodley Golf Club', 'Leeds', 53.86, -1.5],
      ['The Belfry Brabazon Course', 'Wishaw', 52.55, -1.73],
      ['St Enodoc Church Course', 'Rock', 50.55, -4.92],
      ['Saunton East Course', 'Braunton', 51.11, -4.2],
      ['Royal North Devon Golf Club', 'Westward Ho!', 51.05, -4.22],
      ['Royal West Norfolk Golf Club', 'Brancaster', 52.97, 0.65],
    ],
  },
  {
    country: 'GB',
    region: 'Wales',
    courses: [
      ['Royal Porthcawl Golf Club', 'Porthcawl', 51.49, -3.72],
      ["Royal St David's Golf Club", 'Harlech', 52.86, -4.12],
      ['Aberdovey Golf Club', 'Aberdovey', 52.55, -4.07],
      ['Pennard Golf Club', 'Southgate', 51.58, -4.09],
      ['Celtic Manor Twenty Ten Course', 'Newport', 51.61, -2.92],
    ],
  },
  {
    country: 'GB',
    region: 'Northern Ireland',
    courses: [
      ['Royal County Down Golf Club', 'Newcastle', 54.22, -5.88],
      ['Royal Portrush Golf Club', 'Portrush', 55.2, -6.63],
      ['Portstewart Strand Course', 'Portstewart', 55.17, -6.73],
      ['Ardglass Golf Club', 'Ardglass', 54.26, -5.61],
    ],
  },
  {
    country: 'IE',
    region: null,
    courses: [
      ['Ballybunion Old Course', 'Ballybunion', 52.5, -9.68],
      ['Lahinch Old Course', 'Lahinch', 52.94, -9.35],
      ['Waterville Golf Links', 'Waterville', 51.84, -10.19],
      ['Tralee Golf Club', 'Ardfert', 52.3, -9.86],
      ['Old Head Golf Links', 'Kinsale', 51.61, -8.53],
      ['Portmarnock Golf Club', 'Portmarnock', 53.41, -6.12],
      ['The Island Golf Club', 'Donabate', 53.47, -6.13],
      ['Royal Dublin Golf Club', 'Dublin', 53.36, -6.17],
      ['County Louth Golf Club', 'Baltray', 53.74, -6.26],
      ['County Sligo Golf Club', 'Rosses Point', 54.31, -8.57],
      ['Enniscrone Golf Club', 'Enniscrone', 54.21, -9.11],
      ['Carne Golf Links', 'Belmullet', 54.23, -10.03],
      ['Ballyliffin Glashedy Links', 'Ballyliffin', 55.29, -7.37],
      ['The K Club', 'Straffan', 53.31, -6.62],
      ['Mount Juliet', 'Thomastown', 52.52, -7.19],
    ],
  },
  {
    country: 'ES',
    region: 'Andalusia',
    courses: [
      ['Real Club Valderrama', 'Sotogrande', 36.28, -5.33],
      ['Real Club de Golf Sotogrande', 'Sotogrande', 36.27, -5.29],
      ['Finca Cortesín', 'Casares', 36.4, -5.22],
      ['Real Club de Golf Las Brisas', 'Marbella', 36.51, -4.97],
    ],
  },
  {
    country: 'ES',
    region: null,
    courses: [
      ['Camiral Stadium Course', 'Caldes de Malavella', 41.86, 2.76],
      ['Real Club de Golf El Prat', 'Terrassa', 41.58, 2.06],
      ['Parador de El Saler', 'Valencia', 39.32, -0.3],
      ['La Manga Club', 'Cartagena', 37.61, -0.81],
      ['Son Gual', 'Palma', 39.57, 2.82],
      ['Abama Golf', 'Guía de Isora', 28.17, -16.79],
    ],
  },
  {
    country: 'PT',
    region: 'Algarve',
    courses: [
      ['Monte Rei North Course', 'Vila Nova de Cacela', 37.21, -7.55],
      ['San Lorenzo', 'Almancil', 37.03, -8.02],
      ['Quinta do Lago South Course', 'Almancil', 37.04, -8.02],
      ['Vilamoura Old Course', 'Vilamoura', 37.1, -8.12],
      ['Vale do Lobo Royal Course', 'Almancil', 37.06, -8.06],
      ['Penina Championship Course', 'Portimão', 37.16, -8.58],
    ],
  },
  {
    country: 'PT',
    region: null,
    courses: [
      ['Oitavos Dunes', 'Cascais', 38.71, -9.47],
      ['West Cliffs', 'Óbidos', 39.42, -9.24],
      ["Praia d'El Rey", 'Óbidos', 39.39, -9.28],
      ['Troia Golf', 'Tróia', 38.48, -8.89],
    ],
  },
  {
    country: 'FR',
    region: null,
    courses: [
      ['Le Golf National', 'Guyancourt', 48.75, 2.08],
      ['Golf de Morfontaine', 'Mortefontaine', 49.14, 2.61],
      ['Golf de Chantilly', 'Chantilly', 49.21, 2.48],
      ['Golf de Fontainebleau', 'Fontainebleau', 48.4, 2.68],
      ['Le Touquet La Mer', 'Le Touquet', 50.5, 1.6],
      ['Evian Resort Golf Club', 'Évian-les-Bains', 46.39, 6.57],
      ['Golf de Spérone', 'Bonifacio', 41.37, 9.21],
    ],
  },
  {
    country: 'IT',
    region: null,
    courses: [
      ['Marco Simone Golf & Country Club', 'Guidonia Montecelio', 41.96, 12.64],
      ['Verdura Resort', 'Sciacca', 37.48, 13.19],
    ],
  },
  {
    country: 'NL',
    region: null,
    courses: [
      ['Koninklijke Haagsche Golf & Country Club', 'Wassenaar', 52.13, 4.36],
      ['Kennemer Golf & Country Club', 'Zandvoort', 52.38, 4.56],
    ],
  },
  { country: 'BE', region: null, courses: [['Royal Zoute Golf Club', 'Knokke-Heist', 51.35, 3.31]] },
  {
    country: 'DE',
    region: null,
    courses: [
      ['Hamburger Golf-Club Falkenstein', 'Hamburg', 53.58, 9.77],
      ['Golf Club St. Leon-Rot', 'St. Leon-Rot', 49.25, 8.62],
    ],
  },
  { country: 'CH', region: null, courses: [['Golf Club Crans-sur-Sierre', 'Crans-Montana', 46.3, 7.47]] },
  {
    country: 'SE',
    region: null,
    courses: [
      ['Falsterbo Golfklubb', 'Falsterbo', 55.38, 12.82],
      ['Bro Hof Slott Golf Club', 'Bro', 59.5, 17.63],
    ],
  },
  { country: 'NO', region: null, courses: [['Lofoten Links', 'Gimsøysand', 68.34, 14.12]] },
  {
    country: 'TR',
    region: null,
    courses: [
      ['Carya Golf Club', 'Belek', 36.87, 31.01],
      ['Montgomerie Maxx Royal', 'Belek', 36.85, 31.07],
    ],
  },
  {
    country: 'US',
    region: 'California',
    courses: [
      ['Pebble Beach Golf Links', 'Pebble Beach', 36.57, -121.94],
      ['Spyglass Hill Golf Course', 'Pebble Beach', 36.58, -121.96],
      ['The Links at Spanish Bay', 'Pebble Beach', 36.61, -121.94],
      ['Cypress Point Club', 'Pebble Beach', 36.58, -121.97],
      ['Pasatiempo Golf Club', 'Santa Cruz', 37.0, -122.03],
      ['The Olympic Club Lake Course', 'San Francisco', 37.71, -122.49],
      ['TPC Harding Park', 'San Francisco', 37.72, -122.49],
      ['Riviera Country Club', 'Pacific Palisades', 34.05, -118.5],
      ['Torrey Pines South Course', 'La Jolla', 32.9, -117.25],
      ['Torrey Pines North Course', 'La Jolla', 32.91, -117.25],
      ['PGA West Stadium Course', 'La Quinta', 33.64, -116.26],
    ],
  },
  {
    country: 'US',
    region: 'Oregon',
    courses: [
      ['Bandon Dunes', 'Bandon', 43.19, -124.39],
      ['Pacific Dunes', 'Bandon', 43.2, -124.39],
      ['Bandon Trails', 'Bandon', 43.18, -124.39],
      ['Old Macdonald', 'Bandon', 43.2, -124.39],
    ],
  },
  { country: 'US', region: 'Washington', courses: [['Chambers Bay', 'University Place', 47.2, -122.57]] },
  { country: 'US', region: 'Nevada', courses: [['Shadow Creek', 'North Las Vegas', 36.26, -115.11]] },
  {
    country: 'US',
    region: 'Arizona',
    courses: [
      ['TPC Scottsdale Stadium Course', 'Scottsdale', 33.64, -111.91],
      ['Troon North Monument Course', 'Scottsdale', 33.75, -111.86],
      ['We-Ko-Pa Saguaro Course', 'Fort McDowell', 33.6, -111.69],
    ],
  },
  {
    country: 'US',
    region: 'Hawaii',
    courses: [
      ['Kapalua Plantation Course', 'Kapalua', 21.01, -156.64],
      ['Mauna Kea Golf Course', 'Waimea', 20.01, -155.82],
    ],
  },
  {
    country: 'US',
    region: 'Wisconsin',
    courses: [
      ['Whistling Straits', 'Sheboygan', 43.85, -87.73],
      ['Blackwolf Run River Course', 'Kohler', 43.72, -87.78],
      ['Erin Hills', 'Erin', 43.25, -88.4],
      ['Sand Valley', 'Nekoosa', 44.17, -89.86],
    ],
  },
  { country: 'US', region: 'Michigan', courses: [['Arcadia Bluffs', 'Arcadia', 44.46, -86.24]] },
  { country: 'US', region: 'Illinois', courses: [['Medinah No. 3', 'Medinah', 41.97, -88.04]] },
  { country: 'US', region: 'Ohio', courses: [['Muirfield Village Golf Club', 'Dublin', 40.14, -83.14]] },
  { country: 'US', region: 'Kentucky', courses: [['Valhalla Golf Club', 'Louisville', 38.24, -85.47]] },
  {
    country: 'US',
    region: 'New York',
    courses: [
      ['Bethpage State Park Black Course', 'Farmingdale', 40.75, -73.45],
      ['Shinnecock Hills Golf Club', 'Southampton', 40.89, -72.44],
      ['National Golf Links of America', 'Southampton', 40.91, -72.45],
      ['Winged Foot West Course', 'Mamaroneck', 40.96, -73.75],
    ],
  },
  {
    country: 'US',
    region: 'New Jersey',
    courses: [
      ['Pine Valley Golf Club', 'Pine Hill', 39.79, -74.97],
      ['Baltusrol Lower Course', 'Springfield', 40.7, -74.33],
    ],
  },
  {
    country: 'US',
    region: 'Pennsylvania',
    courses: [
      ['Oakmont Country Club', 'Oakmont', 40.53, -79.83],
      ['Merion East Course', 'Ardmore', 40.0, -75.31],
    ],
  },
  {
    country: 'US',
    region: 'North Carolina',
    courses: [
      ['Pinehurst No. 2', 'Pinehurst', 35.19, -79.46],
      ['Pinehurst No. 4', 'Pinehurst', 35.19, -79.46],
      ['Pine Needles Lodge & Golf Club', 'Southern Pines', 35.2, -79.39],
      ['Tobacco Road Golf Club', 'Sanford', 35.4, -79.21],
      ['Quail Hollow Club', 'Charlotte', 35.12, -80.84],
    ],
  },
  {
    country: 'US',
    region: 'South Carolina',
    courses: [
      ['Kiawah Island Ocean Course', 'Kiawah Island', 32.61, -80.02],
      ['Harbour Town Golf Links at Sea Pines', 'Hilton Head Island', 32.14, -80.81],
      ['Caledonia Golf & Fish Club', 'Pawleys Island', 33.45, -79.16],
      ['The Dunes Golf and Beach Club', 'Myrtle Beach', 33.76, -78.8],
    ],
  },
  {
    country: 'US',
    region: 'Georgia',
    courses: [
      ['Augusta National Golf Club', 'Augusta', 33.5, -82.02],
      ['East Lake Golf Club', 'Atlanta', 33.74, -84.3],
      ['Sea Island Seaside Course', 'St. Simons Island', 31.14, -81.41],
    ],
  },
  {
    country: 'US',
    region: 'Florida',
    courses: [
      ['TPC Sawgrass Players Stadium Course', 'Ponte Vedra Beach', 30.2, -81.39],
      ['Bay Hill Club and Lodge Championship Course', 'Orlando', 28.46, -81.51],
      ['Streamsong Red', 'Bowling Green', 27.68, -81.93],
      ['Streamsong Blue', 'Bowling Green', 27.68, -81.93],
      ['Seminole Golf Club', 'Juno Beach', 26.86, -80.05],
    ],
  },
  {
    country: 'CA',
    region: null,
    courses: [
      ['Cabot Links', 'Inverness', 46.23, -61.31],
      ['Cabot Cliffs', 'Inverness', 46.25, -61.28],
      ['Banff Springs Golf Course', 'Banff', 51.17, -115.54],
      ['Jasper Park Lodge Golf Club', 'Jasper', 52.88, -118.05],
    ],
  },
  { country: 'MX', region: null, courses: [['El Camaleón Mayakoba', 'Playa del Carmen', 20.69, -87.03]] },
  {
    country: 'DO',
    region: null,
    courses: [
      ['Teeth of the Dog', 'La Romana', 18.41, -68.93],
      ['Punta Espada', 'Cap Cana', 18.46, -68.41],
    ],
  },
  { country: 'BM', region: null, courses: [['Mid Ocean Club', "Tucker's Town", 32.33, -64.7]] },
  {
    country: 'AU',
    region: null,
    courses: [
      ['Royal Melbourne West Course', 'Black Rock', -37.97, 145.03],
      ['Kingston Heath Golf Club', 'Cheltenham', -37.96, 145.09],
      ['Victoria Golf Club', 'Cheltenham', -37.96, 145.04],
      ['New South Wales Golf Club', 'La Perouse', -33.99, 151.24],
      ['Royal Adelaide Golf Club', 'Seaton', -34.9, 138.51],
      ['Barnbougle Dunes', 'Bridport', -41.0, 147.44],
      ['Cape Wickham Links', 'King Island', -39.6, 143.94],
    ],
  },
  {
    country: 'NZ',
    region: null,
    courses: [
      ['Cape Kidnappers', 'Te Awanga', -39.66, 177.05],
      ['Kauri Cliffs', 'Matauri Bay', -35.07, 173.92],
      ['Paraparaumu Beach Golf Club', 'Paraparaumu', -40.9, 174.98],
      ["Jack's Point", 'Queenstown', -45.08, 168.74],
    ],
  },
  {
    country: 'ZA',
    region: null,
    courses: [
      ['Durban Country Club', 'Durban', -29.83, 31.03],
      ['The Links at Fancourt', 'George', -33.97, 22.41],
      ['Gary Player Country Club', 'Sun City', -25.35, 27.1],
      ['Leopard Creek', 'Malalane', -25.44, 31.53],
    ],
  },
  { country: 'MA', region: null, courses: [['Royal Golf Dar Es Salam', 'Rabat', 33.92, -6.83]] },
  {
    country: 'AE',
    region: null,
    courses: [
      ['Emirates Golf Club Majlis Course', 'Dubai', 25.09, 55.16],
      ['Jumeirah Golf Estates Earth Course', 'Dubai', 25.02, 55.2],
      ['Yas Links', 'Abu Dhabi', 24.48, 54.6],
    ],
  },
  {
    country: 'JP',
    region: null,
    courses: [
      ['Kawana Fuji Course', 'Itō', 34.94, 139.14],
      ['Hirono Golf Club', 'Miki', 34.77, 135.02],
    ],
  },
  { country: 'TH', region: null, courses: [['Black Mountain Golf Club', 'Hua Hin', 12.63, 99.9]] },
  { country: 'SG', region: null, courses: [['Sentosa Serapong Course', 'Singapore', 1.25, 103.84]] },
];
