<resources>
  <string name="app_name" translatable="false">영차! 물리백과</string>
</resources>
