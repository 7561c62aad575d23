/**
 * The only TeX control words that reach MathJax. Its base package also has
 * macros that set arbitrary attributes (\mmlToken) or dimensions (\rule).
 */
export const ALLOWED_MACROS = new Set(
  `frac dfrac tfrac binom sqrt left right big Big bigl bigr Bigl Bigr
  displaystyle textstyle limits overset underset not quad qquad
  text textbf textit textrm mathrm mathbf mathit mathbb mathsf operatorname
  overline underline overrightarrow overleftarrow overleftrightarrow
  bar vec hat widehat tilde dot ddot frown

  times div cdot pm mp ast star bullet circ prime oplus ominus otimes
  le leq ge geq ne neq lt gt approx equiv sim simeq cong propto ll gg
  mid nmid parallel nparallel perp angle measuredangle triangle square Box
  in notin subset subseteq supset supseteq cup cap setminus emptyset varnothing
  forall exists neg land lor therefore because infty sum prod int partial ell
  to rightarrow leftarrow leftrightarrow longrightarrow xrightarrow uparrow
  downarrow Rightarrow Leftarrow Leftrightarrow implies iff rightleftharpoons
  dots ldots cdots vdots colon lfloor rfloor lceil rceil langle rangle
  lbrace rbrace vert lvert rvert backslash

  sin cos tan cot sec csc arcsin arccos arctan log ln exp lim min max gcd deg
  mod bmod pmod

  alpha beta gamma delta epsilon varepsilon zeta eta theta vartheta iota kappa
  lambda mu nu xi pi rho sigma tau upsilon phi varphi chi psi omega
  Gamma Delta Theta Lambda Xi Pi Sigma Upsilon Phi Psi Omega`.split(/\s+/),
);
