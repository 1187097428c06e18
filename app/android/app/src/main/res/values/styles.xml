<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible until the first React render. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Colors the text cursor and the date picker. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
    </style>
</resources>
