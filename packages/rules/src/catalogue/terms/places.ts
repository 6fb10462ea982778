import { FRANCE } from "./france";

/**
 * A place lies within the last one above it that is indented less. ";" separates neighbours.
 * Each is: its names, where "~" marks one never to show = its usual style, its grapes and its rank.
 */
export const PLACES = `${FRANCE}
Italy, Italie, Italia, ~Italian
 Piedmont, Piemonte, Piémont
  Barolo = red, Nebbiolo; Barbaresco = red, Nebbiolo; Langhe; Roero; Alba; Asti; Nizza = red, Barbera; Monferrato; Gavi = white, Cortese; Gattinara = red, Nebbiolo; Dogliani = red, Dolcetto
 Tuscany, Toscana, Toscane, ~Toscano = Sangiovese
  Chianti = red
   Chianti Classico; Chianti Rufina; Chianti Colli Senesi
  Brunello di Montalcino, ~Brunello = red; Rosso di Montalcino = red; Vino Nobile di Montepulciano, ~Vino Nobile = red; Rosso di Montepulciano = red; Morellino di Scansano, ~Morellino = red; Carmignano = red; Bolgheri; Maremma; Cortona; San Gimignano = white, Vernaccia
 Veneto, Vénétie, ~Venezie, ~Verona, ~Veronese
  Valpolicella = red, Corvina; Amarone, ~Amarone della Valpolicella = red, Corvina; Bardolino = red; Soave = white, Garganega; Lugana = white
  Prosecco, ~Prosecco Treviso = sparkling, Glera
   Valdobbiadene, ~Conegliano Valdobbiadene; Asolo
 Lombardy, Lombardia, Lombardie
  Franciacorta = sparkling; Valtellina = red, Nebbiolo
 Trentino-Alto Adige, Trentin Haut-Adige, ~Dolomiti, ~Vigneti delle Dolomiti, ~Valdadige
  Alto Adige, Südtirol; Trentino, Trento
 Friuli, Friuli-Venezia Giulia, Frioul-Vénétie Julienne, ~Venezia Giulia
  Collio; Colli Orientali
 Emilia-Romagna, Émilie-Romagne, ~Emilia, ~Romagna, ~Rubicone
 Marche, Marches
  Castelli di Jesi = white, Verdicchio; Rosso Piceno = red
 Umbria, Ombrie
  Orvieto = white; Montefalco = red
 Lazio, Latium
  Frascati = white
 Abruzzo, Abruzzes, ~Terre di Chieti
 Campania, Campanie
  Taurasi = red, Aglianico; Avellino; Irpinia
 Puglia, Apulia, Pouilles
  Salento; Salice Salentino = red; Manduria = red, Primitivo; Brindisi; Castel del Monte
 Basilicata, Basilicate
  Vulture = red, Aglianico
 Sicily, Sicilia, Sicile, ~Terre Siciliane, ~Siciliane
  Etna; Marsala = fortified; Pantelleria
 Sardinia, Sardegna, Sardaigne; Calabria, Calabre; Molise; Liguria, Ligurie; Aosta Valley, Valle d'Aosta, Vallée d'Aoste
Spain, Espagne, España, ~Spanish
 Rioja = red, Tempranillo; Navarra, Navarre; Cava = sparkling; Madrid, ~Vinos de Madrid; Extremadura; Mallorca, Îles Baléares
 Castilla y León, Castille-León
  Ribera del Duero = red, Tempranillo; Rueda = white, Verdejo; Bierzo = red, Mencía; Cigales
 Castilla-La Mancha, Castilla, ~La Mancha, ~Tierra de Castilla
  Valdepeñas; Almansa; Manchuela
 Catalonia, Catalunya, Catalogne
  Priorat = red; Montsant = red; Penedès; Terra Alta; Costers del Segre; Empordà
 Aragon
  Cariñena; Calatayud; Campo de Borja; Somontano
 Galicia, Galice
  Rías Baixas = white, Albariño; Ribeira Sacra; Valdeorras; Ribeiro
 Murcia, Murcie
  Jumilla = red, Mourvèdre; Yecla = red, Mourvèdre
 Valencia, Valence
  Alicante; Utiel-Requena
 Andalusia, Andalucía, Andalousie
  Montilla-Moriles
Portugal, ~Portuguese
 Douro, ~Duriense; Vinho Verde, ~Minho = white; Alentejo, ~Alentejano; Lisboa, Lisbon; Tejo; Setúbal, ~Península de Setúbal, ~Péninsule de Setúbal; Madeira, Madère = fortified
 Beiras
  Dão; Bairrada
Germany, Allemagne, Deutschland, ~German
 Mosel, Moselle, ~Mosel-Saar-Ruwer = white; Rheingau = white; Rheinhessen, Hesse Rhénane = white; Pfalz, Palatinat; Nahe = white; Baden, Bade; Franken, Franconie; Württemberg
Austria, Autriche, Österreich, ~Austrian
 Niederösterreich, Lower Austria, Basse-Autriche
  Wachau; Kamptal; Kremstal; Wagram; Weinviertel; Thermenregion
 Burgenland; Steiermark, Styria, ~Südsteiermark
Hungary, Hongrie
 Tokaj, Tokaji
Greece, Grèce, ~Greek
 Peloponnese, Péloponnèse
  Nemea = red, Agiorgitiko; Mantinia = white, Moschofilero
 Santorini = white, Assyrtiko; Naoussa = red, Xinomavro; Crete; Samos
United States, États-Unis, USA, ~US, ~United States of America
 California, Californie
  North Coast, ~Northcoast
   Napa Valley, ~Napa, ~Napa County
    Oakville; Rutherford; Yountville; Calistoga; St. Helena; Howell Mountain; Mount Veeder; Spring Mountain; Stags Leap District; Coombsville; Diamond Mountain
   Sonoma County, ~Sonoma
    Sonoma Coast; Russian River Valley, ~Russian River; Alexander Valley; Dry Creek Valley; Knights Valley; Sonoma Mountain
   Carneros, ~Los Carneros; Lake County
   Mendocino
    Anderson Valley
  Central Coast
   Paso Robles; Edna Valley; Santa Cruz Mountains; Livermore Valley; Arroyo Grande Valley
   Monterey
    Santa Lucia Highlands; Arroyo Seco
   Santa Barbara
    Santa Maria Valley, ~Santa Maria; Santa Ynez Valley; Santa Rita Hills
  Lodi; Clarksburg; Sierra Foothills; Amador County; Temecula Valley
 Oregon
  Willamette Valley, ~Willamette
   Dundee Hills; Eola-Amity Hills; Chehalem Mountains; Yamhill-Carlton; Ribbon Ridge
  Rogue Valley; Umpqua Valley
 Washington, ~Washington State
  Columbia Valley
   Walla Walla; Yakima Valley; Horse Heaven Hills, ~Horse Heaven; Red Mountain; Wahluke Slope
 New York
  Finger Lakes; Long Island
 Virginia, Virginie; Texas; Idaho; Michigan
Canada, ~Canadian
 British Columbia, Colombie-Britannique, ~BC
  Okanagan Valley, ~Okanagan
   Naramata Bench, ~Naramata; Golden Mile Bench
  Similkameen Valley, ~Similkameen; Vancouver Island; Cowichan Valley; Fraser Valley
 Ontario
  Niagara Peninsula, ~Niagara, ~Péninsule du Niagara
   Niagara-on-the-Lake; Beamsville Bench; Twenty Mile Bench
  Prince Edward County; Lake Erie North Shore
 Quebec, Québec; Nova Scotia, Nouvelle-Écosse; New Brunswick, Nouveau-Brunswick
Argentina, Argentine
 Mendoza
  Uco Valley, ~Uco
   Tupungato; Gualtallary; Altamira, ~Paraje Altamira
  Luján de Cuyo; Maipú
 Salta, ~Calchaquí, ~Calchaquíes, ~Cafayate; San Juan; Patagonia, Patagonie, ~Río Negro
Chile, Chili, ~Chilean
 Central Valley, Valle Central
  Maipo Valley, ~Maipo
   Puente Alto
  Rapel Valley, ~Rapel
   Colchagua Valley, ~Colchagua; Cachapoal Valley, ~Cachapoal
  Maule Valley, ~Maule; Curicó Valley, ~Curicó
 Aconcagua
  Casablanca Valley, ~Casablanca; Leyda Valley, ~Leyda
 Coquimbo
  Elqui Valley, ~Elqui; Limarí Valley, ~Limarí
 Itata; Bío Bío
Australia, Australie, ~Australian, ~South Eastern Australia
 South Australia, Australie-Méridionale
  Barossa
   Eden Valley
  McLaren Vale; Coonawarra; Clare Valley; Adelaide Hills; Padthaway; Langhorne Creek; Limestone Coast
 Victoria, ~Central Victoria
  Yarra Valley; Heathcote; Mornington Peninsula; Rutherglen
 New South Wales, Nouvelle-Galles du Sud
  Hunter Valley; Riverina
 Western Australia, Australie-Occidentale
  Margaret River
 Tasmania, Tasmanie
New Zealand, Nouvelle-Zélande, ~NZ
 South Island
  Marlborough; Central Otago; Waipara; North Canterbury
 North Island
  Hawke's Bay; Martinborough; Gisborne
South Africa, Afrique du Sud, ~South African
 Western Cape, ~Coastal Region
  Stellenbosch; Swartland; Paarl; Franschhoek; Constantia; Walker Bay; Hemel-en-Aarde; Elgin
Georgia, Géorgie
 Kakheti
Israel
 Galilee, ~Galil
Lebanon, Liban
 Bekaa Valley, ~Bekaa
Croatia, Croatie
 Istria, ~Istrian
Uruguay; Switzerland, Suisse; Romania, Roumanie; Bulgaria, Bulgarie; Slovenia, Slovénie; Moldova, Moldavie; Luxembourg; Montenegro; North Macedonia; Armenia, Arménie; Cyprus, Chypre; Serbia, Serbie; Ukraine
Turkey, Turquie; Morocco, Maroc; Tunisia, Tunisie; Brazil, Brésil; Mexico, Mexique; Peru, Pérou; China, Chine; Japan, Japon; India, Inde; South Korea, Corée du Sud; United Kingdom, Royaume-Uni, England, Angleterre, ~UK
`;
