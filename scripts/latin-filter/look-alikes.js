// What an engine that knows only Latin letters writes for the letters of other scripts.
// Each entry is a letter and its readings. A repeated reading is likelier, and _ is none at all.

const table = (entries) =>
  new Map(
    entries.split(/\s*[,\n]\s*/).map((entry) => {
      const [letter, ...readings] = entry.split(' ');
      return [letter, readings.map((reading) => reading.replace('_', ''))];
    }),
  );

const CYRILLIC = `А A, Б B B E E 6 5 b, В B, Г T T F r I, Д A A A A I J D II JI N, Е E, Ё E
Ж K K X >K XK, З 3 3 3 B, И N N N M M H H W U I, Й N N M M H Y W I, К K
Л JI JI N N n A A I J J1, М M, Н H, О O O O O O O 0, П N N n n II II I TI H T M, Р P, С C, Т T
У Y Y Y y, Ф O O P Q D G _, Х X, Ц L L U LI II LU, Ч Y Y Y H 4 U, Ш W W III LW LU I
Щ W W III LL LU, Ъ b B, Ы bI bI bI bl BI BI b, Ь b b b B 6, Э 3 3 3 3 S E, Ю IO IO O HO 1O
Я A A A H 9 R R, І I, Ї I, Є E C, Ґ T, Ј J, Љ JB b, Њ Hb, Ћ h, Ђ h, Џ U
а a, б 6 6 6 6 b, в B, г r r r T, д A A A n I H J a g _, е e, ё e, ж K K x X >K xK, з 3 3 3 s
и N N H H M u u n W _, й i i N n H M u, к K K k, л n n n n JI JI J A I _, м M M M m, н H H H H h
о o o O O, п n n n n I II H N _, р p, с c c C, т T T T T t m, у y, ф p o d _ _, х x x X
ц u u L LI I, ч y y u u 4 H Y, ш w w W W I III, щ w W W I, ъ b b t, ы bI bI bl bl b BI
ь b b b b B, э 3 3 s, ю IO io o O HO 1o, я A A A 9 H a R g _, і i, ї i, є e, ґ r, ј j, љ b
њ b Hb, ћ h, ђ h, џ u`;

const GREEK = `Α A, Β B, Γ T F r, Δ A, Ε E, Ζ Z, Η H, Θ O, Ι I, Κ K, Λ A A N, Μ M, Ν N, Ξ E, Ο O
Π N II n TI, Ρ P, Σ E E Z, Τ T, Υ Y, Φ O, Χ X, Ψ Y W, Ω Q Q O
α a, β B, γ y v, δ o 6 d _, ε E e e _, ζ Z 7, η n, θ 0 O e, ι i l L t _, κ k K, λ A _, μ u, ν v
ξ E, ο o, π n T TT t, ρ p, σ o o a, ς s c, τ t t T, υ u u U v, φ p o, χ x X, ψ w, ω w`;

const ARABIC = `ا l l l I i _, أ i l, إ l !, ب u i w _ _, ت i i u _, ث i _, ج z ? _, ح z a _, خ i _
د s a J _, ذ i j, ر J j y _, ز j j, س w w u m, ش w i, ص o a p, ض i o, ط b b h, ظ b, ع c e e s
غ i c, ف g i o 9, ق g i a, ك S s s, ل l l l J J, م o o a p, ن i i j U _, ه a o d, ة a o 6
و g g g 9 q, ي y u i s _ _, ى s c, ی s y _, ک S s`;

const HEBREW = `א X x N, ב 2 J a, ג a A, ד T 7, ה n n, ו I l i 1, ז T, ח n, ט U u, י ' 1 _, כ D J
ך 7 T, ל 7 5 L, מ n N, ם D O, נ J 1, ן I l, ס O D o, ע y V, פ 9 D, צ Y x, ק P p, ר 7 1, ש W w U
ת n`;

const READINGS = table([CYRILLIC, GREEK, ARABIC, HEBREW].join('\n'));
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** One way in which a word of another script could be misread. */
export function misread(word, random) {
  const letters = RIGHT_TO_LEFT.test(word) ? [...word].reverse() : [...word];
  return letters
    .map((letter) => READINGS.get(letter) ?? READINGS.get(letter.normalize('NFD')[0]) ?? [''])
    .map(random.pick)
    .join('');
}
