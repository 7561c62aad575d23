/* An outage fails all of a page's queries. The first warning stands for those after it. */
.staleWarning ~ .staleWarning,
.staleWarning ~ * .staleWarning {
  display: none;
}
