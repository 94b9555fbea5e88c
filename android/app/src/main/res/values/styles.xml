<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="BaseAppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorAccent">@color/text_selection</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <!-- Stays visible until JavaScript draws the same picture in LaunchView. -->
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>

  <style name="AppTheme" parent="BaseAppTheme" />
</resources>
