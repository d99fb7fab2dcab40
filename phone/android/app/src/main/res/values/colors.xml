<resources>
  <color name="accent">#C2410C</color>
</resources>
