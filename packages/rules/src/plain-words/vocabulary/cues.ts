/** Words that steer the reading: they join clauses, or show that what follows is not said of this wine. */
export const CUES = {
  comma: "",
  pause: "",
  and: "and, or, plus, as well as",
  but: "but, yet, though, although, however, instead, nonetheless, nevertheless, albeit, despite",
  while: "while, where, whereas",
  with: "with, alongside",
  of: "of, in, on, from, at, by, into, through, to, for, over, across, around, under, between",
  article: "a, an, the, its, their, his, her, some, any, that, which",
  self: "this, it, here, there, this wine",
  thisOne:
    "this one, (but/whereas/while) this (/one/wine), (by/in) (contrast/comparison), on the other hand, not (so/) here, not this (/one/wine)",
  is: "is, are, 's, 're, isn, aren, be, being, feels, feel, seems, seem, tastes, taste, tasting, remains, remain, stays, turns, proves, comes across as",
  was: "was, were, had, wasn, weren, showed, offered, tasted",
  verb: "has, have, offers, offer, shows, show, showing, delivers, deliver, delivering, opens, reveals, revealing, displays, displaying, features, featuring, boasts, boasting, brings, bring, gives, give, giving, leads, lead, leading, makes, make, making, provides, provide, carries, packs, exhibits, bursts, bursting, brimming, packed, loaded, accompanied, followed, follow, follows, comes, come, lingers, linger, ends, closes, adds, add, keeps, keep, suggests, suggest, (will/'ll/would/can) (/also) (find/get/notice/taste/smell/discover/detect/love/pick up), will (offer/deliver), (dishes/serves) (up/out), should look for, (known/renowned) for (offering/delivering), promises, expect",
  only: "just, only, simply, merely",
  degree:
    "very, quite, really, so, rather, fairly, pretty, still, also, now, too, at all, even, remotely, the least bit, in the least, in any way, both, all, already, then",
  slightly:
    "slightly, slight, somewhat, a (bit/little/touch/tad/little bit/shade), (touch/hint/bit/trace) of, mildly, faintly, lightly",
  hedge:
    "perhaps, maybe, non, almost, nearly, more, verging on, bordering on, borderline, seemingly, deceptively, (softly/gently/finely/smoothly/pleasantly/pleasingly/attractively/deliciously/refreshingly/appealingly)",

  not: "not, 't, no, never, without, far from, anything but, by no means, nowhere near, in no way, neither, nor, zero, free (of/from), devoid of, the opposite of",
  scant: `hardly, barely, scarcely, rarely, none, nothing, few, sans, minus, cannot, less, least, than, instead of, in (place/lieu) of, as opposed to,
    not (too/overly/very/so/as/that/quite/especially/particularly/exactly/entirely/always), 't (too/overly/very/so/as/that/quite/especially/particularly/exactly),
    (is/'s/but/and) little, little (or no/to no/in the way/sign/evidence/trace/if any), (light/low/shy) (on/in), away from, clear of,
    from (being/feeling/becoming/getting/seeming/tasting/turning/going/coming across), (keep/keeps/keeping/prevent/prevents/stop/stops/save/saves) (it/this/things/the wine) from, at the expense of, avoid, avoids, avoiding, eschews, eschewing, forgoes, shuns, skips, sidesteps, resists, trades, swaps, forget, (fails/fail/failing/yet/struggles/refuses) to, (stops/stopping) short of,
    (stripped/bereft/absence/loss) of, lost, loses, losing, shed, (gone/absent) (is/are), masks, masking, obscures, hides, (hard/difficult/impossible) to (find/detect/taste/call), in vain`,
  lacks:
    "(very/shows/offers/with/has/too/precious) little, (not/'t) enough, (barely/hardly) any, lack, lacks, lacked, lacking, missing, misses, (short/thin) on, (needs/need/needing/wants/could use/could do with/would benefit from) (more/some more/a bit more/a little more/a touch more/greater), wish, wanting",
  absent: `absent, nowhere, gone, faded, vanished, disappeared, nonexistent, non existent, imperceptible, undetectable, (not/'t/never/barely/hardly/no longer) (there/present/evident/noticeable/apparent/detectable/perceptible/to be found/appear/appears/arrive/arrives/materialize/materializes/show up/shows up),
    (is/are/remain/remains/seems/sadly/entirely/totally/completely) (missing/lacking), (fails/fail) to (appear/show/arrive), (not/'t) (find/get) here`,
  plain: `not (only/just/merely/to mention/without/surprisingly), 't (just/only/hurt/miss), no (doubt/wonder/question/surprise/shortage of/lack of), without (a doubt/doubt/question), nothing (but/short of/if not), more than (/just/enough), such as, as well, a few, at least, at once,
    (full/ton/tons) of, (oxidized/oxidised) (style/character), (chosen/selected/native/wild/indigenous/ambient/natural/cultured/commercial) (yeast/yeasts), sweet (and/) sour, down to earth, bread and butter, mint condition, cream of the crop, cherry on (top/the cake), cup of tea, (a/to) toast (to/the), stone 's throw, spice up, grain of salt, olive branch, apples (to/and) oranges, worth its salt, heavy (on/with/handed), big on, long on, light years, full (on/throttle), flat out, (sweet/hot) (in/with), simple syrup, (the/same/classic/traditional/this) (mold/mould), plastic (cork/bottle/closure), in (oak/wood), full (bottle/potential/range/spectrum/array/force), match up, (balsamic/sherry) vinegar, fruit salad, (cool/warm) climate, to go with (the/its), drink date, wish of, (scores/score/wins/hit it) big, (bottled/released/tasted) (/late/early) last year, drinking window, curry (leaf/powder/spice), duck fat, (cherry/lemon/lime) picked, in short, ok with, once (sipped/poured/again), tasted (at/blind), all the expected, rough and tumble, edge of off dry, nice and low in`,
  maybe:
    "(halfway/somewhere/midway/cross) between, potentially, eventually, (develop/mature/evolve/grow/turn) into, to become, expects, (you/i/we) expect, if, would, 'd, could, might, may, should, will, 'll, once, until, unless, whether, promised, hope, hoped, hoping, potential (for/to), (with/in) (time/age), (supposed/meant/claims/tries/used/aims) to, (billed/labeled/labelled/sold/marketed/described) as, label",
  otherWine: `(removed/far cry/departure/departs/different/differs/distinct/break/change/apart/shift) from, (contrast/contrary/alternative/antidote) to, antithesis, unlike, compared, versus, vs, expected, expecting, usually, normally, often, typically, (known/famous/famed/renowned) for, (those/people/anyone/fans/lovers/drinkers) (who/of/looking/seeking), (tend/tends) to,
    (other/most/many/some/lesser/cheaper) (wines/reds/whites/roses/examples/bottlings/versions/producers/vintages), others, sibling, siblings, sister, brother, cousin, stablemate, predecessor, counterpart, counterparts, peers, neighbour, neighbor, neighbours, neighbors,
    (last/previous/prior/earlier/past) (year/years/vintage/vintages/release/releases/bottling), in the past`,
  many: "most, many, other",
  like: "like, reminiscent of, (reminds/remind) (me/one/you/us) of, resembles, resembling, recalls, recalling, akin to, similar to, mistaken for, evokes, (think/style) of",
  as: "as",

  serve:
    "(to/will/would) cut through, serve, served, serving, pair, pairing, match, companion, accompaniment, partner, foil, (ideal/perfect/great/made) to accompany, (will/would/can) accompany, (calls/cries out/begs/begging) for,  (stand/stands) up to, (wash/washes) down, (pairs/paired/goes/go/works/work/matches) (well/nicely/beautifully/perfectly/best/wonderfully) (with/alongside), (with/without) food, (cook/cooking) with, eat, eating, (plate/platter) of, garnish",
  enjoy: "drink, enjoy, enjoyed, try, sip, open, pour, pairs, paired, goes, go, work, works",
  good: "great, good, perfect, ideal, excellent, delicious, lovely, nice, best, superb, wonderful, terrific, fantastic, suited, recommended, fine, choice, natural",
  dish: `chicken, turkey, duck, pork, lamb, veal, steak, steaks, ribs, burger, burgers, ham, sausage, sausages, chops, poultry, venison, fish, salmon, trout, halibut, tuna, cod, sole, seafood, shellfish, shrimp, prawns, crab, lobster, scallops, oysters, mussels, clams, sushi,
    pasta, pizza, risotto, noodles, rice, tofu, salad, salads, soup, soups, stew, stews, curry, curries, tacos, cheese, cheeses, cheddar, brie, dish, dishes, fare, cuisine, foods, meal, dinner, lunch, brunch, dessert, desserts, appetizers, recipe, frog, frogs`,
  making:
    "grown, grows, planted, vines, vineyard, vineyards, aged, aging, ageing, fermented, fermentation, matured, vinified, spent, spends, months, harvested, picked, sourced, farmed, located, surrounded, named, name, means, weather, season, climate, winemaker, owner, family",
  place:
    "tree, trees, orchard, orchards, grove, groves, farm, farms, farmer, grower, growers, fields, soil, soils, slopes, terraces, barrel, barrels, barriques, cask, casks, vats, tanks, foudres, crop, lover, lovers, fans, drinkers",
  looks: "pale, pours, (color/colour/hue/shade) (of/is), (to/on) the eye",
  shade: "red, white, pink, yellow, gold, golden, purple, green, brown, black",
  notice:
    "bottle limit, bottles limit, limit of, per (customer/person/household/order), in stores, in store, on sale, (with/every/each) purchase, gift (box/card/bag/basket), free (shipping/delivery/gift), while (supplies/stocks/quantities), this product, order (now/online/today), discount, coupon, promotion, (deal/offer/sale) ends, sweet deal, sweetness code, buy (one/two/any/now and)",
};

export type Cue = keyof typeof CUES;

/** Little words of the languages that reviews most often come in. None is also a common English word. */
export const FOREIGN_WORDS = `le, la, les, et, avec, est, une, un, des, du, de, aux, au, sur, ce, cette, qui, dans, tres, bouche, nez, vin,
  der, die, das, und, mit, ist, ein, eine, im, von, nach, sehr, wein, den, el, los, las, y, con, una, es, muy, vino, boca, nariz, en, del, que,
  il, di, che, e, della, molto, al, com, um, uma, em, muito, vinho, het, een, van, och, med, av`;
