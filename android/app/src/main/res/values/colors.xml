<resources>
  <color name="launch_background">#4DB2FA</color>
  <color name="text_selection">#155BC4</color>
</resources>
